export type AccountRoutes = {
  FirstHorse: undefined;
  ResetPassword: undefined;
  Settings: undefined;
  Profile: undefined;
  Password: undefined;
  Licences: undefined;
  Licence: { name: string; text: string };
  DeleteAccount: undefined;
  Premium: undefined;
};
