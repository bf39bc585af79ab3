export default [{ name: 'manage', login: 'admin', path: '/manage' }];
