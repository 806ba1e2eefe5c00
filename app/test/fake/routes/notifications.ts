function registerDevice({world, user, body}) {
  const device = {
    ...body,
    user_id: user.id,
    updated_at: new Date().toISOString(),
  };
  world.table('devices').set(body.token, device);
  return device;
}

function setToggles({world, user, body}) {
  const saved = {...user, push_prefs: {...user.push_prefs, ...body.push_prefs}};
  world.table('users').set(user.id, saved);
  world.emit({type: 'profile'}, ({id}) => id === user.id);
  return {user: saved, company: world.company};
}

export const notificationRoutes = {
  'POST /devices': {needs: [], answer: registerDevice},
  'PATCH /me': {needs: [], answer: setToggles},
};
