import {bothAgreeOn} from '../support';

bothAgreeOn('devices and notification toggles', async ({signIn}) => {
  const pia = await signIn('pia', ['orders']);
  const hear = await pia.listen();
  await pia.send('POST', '/devices', {token: 'phone', platform: 'Android 15'});
  await pia.send('PATCH', '/me', {push_prefs: {due: false}});
  await hear('profile');
  await pia.get('/me');
});
