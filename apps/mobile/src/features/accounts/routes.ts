export type AccountRoutes = {
  Settings: undefined;
  Premium: undefined;
};
