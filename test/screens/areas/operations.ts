export default [
  { name: 'manage', login: 'admin', path: '/manage' },
  { name: 'audit-log', login: 'admin', path: '/audit-log' },
  { name: 'status', login: 'admin', path: '/status' },
];
