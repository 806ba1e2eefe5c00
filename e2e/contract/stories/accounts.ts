import {bothAgreeOn} from '../support';

bothAgreeOn('signing in and out', async ({anonymous, signIn}) => {
  const pia = await signIn('Pia', ['dispatch', 'orders']);
  const attempt = typed =>
    anonymous.send('POST', '/auth/login', {...pia.credentials, ...typed});
  await anonymous.get('/auth/samples');
  await anonymous.get('/me');
  await attempt({username: ' PIA '});
  await attempt({company_code: 'NOBODY'});
  await attempt({username: 'nobody'});
  for (let failure = 0; failure < 5; failure++) {
    await attempt({password: 'guess'});
  }
  await attempt({});
  await pia.get('/me');
  await pia.send('POST', '/auth/logout');
  await pia.get('/me');
});

bothAgreeOn(
  'a changed and a disabled account',
  async ({office, anonymous, signIn}) => {
    const pia = await signIn('pia', ['orders']);
    const hear = await pia.listen();
    await office.saveUser({id: pia.id, permissions: ['count']});
    await hear('profile');
    await pia.get('/orders');
    await office.saveUser({id: pia.id, active: false});
    await hear('closed');
    await pia.get('/me');
    await anonymous.send('POST', '/auth/login', pia.credentials);
  },
);
