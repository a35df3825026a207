import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { toast } from '@/data/toasts';
import { ErrorPlaces } from './Field';
import { layout, SPACE } from './layout';

/** An error sits under its field, so most of the room goes above it. */
const SHARE_ABOVE_ERROR = 0.7;

interface Props {
  form: { isSaving: boolean; formState: { submitCount: number; errors: object } };
  children: ReactNode;
}

function messagesOf(errors: object): string[] {
  return 'message' in errors ? [String(errors.message)] : Object.values(errors).flatMap(messagesOf);
}

/** A form's fields. After a failed save it scrolls to the first that is in error. */
export function FormBody({ form: { isSaving, formState }, children }: Props): ReactNode {
  const { submitCount, errors } = formState;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const height = useRef(0);
  const errorViews = useRef(new Set<View>());
  const placeError = useCallback((view: View | null) => {
    if (!view) return;
    errorViews.current.add(view);
    return () => void errorViews.current.delete(view);
  }, []);

  const revealError = useEffectEvent(async () => {
    const [message] = messagesOf(errors);
    const frame = content.current;
    if (!message || !frame) return;
    // Some fields, such as a switch, have nowhere to show one.
    if (errorViews.current.size === 0) return toast(message);
    const tops = await Promise.all(
      [...errorViews.current].map(
        (view) => new Promise<number>((resolve) => view.measureLayout(frame, (_left, top) => resolve(top))),
      ),
    );
    scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - SHARE_ABOVE_ERROR * height.current) });
  });
  useEffect(() => void revealError(), [submitCount]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => void (height.current = nativeEvent.layout.height)}
    >
      <View
        ref={content}
        collapsable={false}
        style={[layout.padded, layout.stack, styles.content, isSaving && styles.saving]}
      >
        <ErrorPlaces value={placeError}>{children}</ErrorPlaces>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.s },
  // A change made now would be missing from the save that closes the form.
  saving: { pointerEvents: 'none', opacity: 0.6 },
});
