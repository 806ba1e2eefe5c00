import {expect, test} from 'vitest';
import {onEachDatabase} from './support';

onEachDatabase('the list of users', server => {
  test('?can= keeps the active users who hold a permission', async () => {
    const company = await server.newCompany();
    await company.addUser(['delivery'], {username: 'driver'});
    await company.addUser(['orders'], {username: 'picker'});
    const {id} = await company.addUser(['delivery'], {username: 'former'});
    await company.save('users', {id, active: false});

    const {items} = await company.owner.read('/office/users?can=delivery');
    expect(items.map(user => user.username)).toEqual(['driver', 'owner']);
  });
});
