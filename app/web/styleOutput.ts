import { NativeWindStyleSheet } from 'nativewind';

// Classes become the same style objects as on a phone, not CSS.
NativeWindStyleSheet.setOutput({ default: 'native' });
