/* eslint-env jest */
const entries = new Map();

module.exports = {
  ...require('../../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(
    async ({service}) => entries.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(
    async (username, password, {service, storage}) => {
      entries.set(service, {username, password, service, storage});
      return {service, storage};
    },
  ),
  resetGenericPassword: jest.fn(async ({service}) => {
    entries.delete(service);
    return true;
  }),
};
