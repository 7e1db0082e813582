export type AccountRoutes = {
  FirstHorse: undefined;
  ResetPassword: undefined;
  Settings: undefined;
  Profile: undefined;
  Password: undefined;
  Licences: undefined;
  DeleteAccount: undefined;
  Premium: undefined;
};
