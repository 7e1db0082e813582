import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInRoutes = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string; isPasswordReset: boolean };
  PasswordSignIn: { email: string };
};

export type SignInScreenProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<SignInRoutes, Name>;
