import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Inline } from '../ui/layout';
import { size } from '@/constants/tokens';

const NARROWEST_FIELD = size.touch * 3.4;

/** Side by side, or one above the other where the screen is narrow or the text is large. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;
  return (
    <Inline wrap top gap="snug">
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>
      ))}
    </Inline>
  );
}
