import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export function UnknownRouteScreen(): ReactElement {
  return <Redirect href="/" />;
}
