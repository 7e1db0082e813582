export type ImportRoutes = {
  Import: undefined;
  Export: undefined;
};
