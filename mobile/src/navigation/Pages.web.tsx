import type { NativeStackView } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import { Covered } from './Covered';

export function Pages({ state, descriptors }: ComponentProps<typeof NativeStackView>): ReactElement {
  return (
    <>
      {state.routes.map(({ key }, index) => (
        <Covered key={key} covered={index < state.index}>
          {descriptors[key]!.render()}
        </Covered>
      ))}
    </>
  );
}
