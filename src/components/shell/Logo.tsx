import type { ReactNode } from 'react';
import { Image } from 'react-native';

const LOGO_STYLE = { width: 96, height: 96, borderRadius: 28 };

export function Logo(): ReactNode {
  return <Image aria-hidden source={require('../../../assets/icon.png')} style={LOGO_STYLE} />;
}
