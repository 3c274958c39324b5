import type { ScreenProps } from '../navigation/routes';

export function SignInScreen(_props: ScreenProps<'SignIn'>) {
  return null;
}
