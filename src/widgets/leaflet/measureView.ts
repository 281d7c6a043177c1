import type { LayoutRectangle, View } from 'react-native';

/** Resolves with the frame of `view` inside `ancestor`, or null if either is unmounted. */
export const measureView = (view: View, ancestor: View | null): Promise<LayoutRectangle | null> =>
  new Promise(resolve => {
    if (ancestor === null) {
      resolve(null);
    } else {
      view.measureLayout(
        ancestor,
        (x, y, width, height) => resolve({ x, y, width, height }),
        () => resolve(null),
      );
    }
  });
