import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/**
 * Returns a downward pan `gesture` and the `style` that follows it. The view always slides back,
 * because `onDismiss` may ask a question and keep it mounted.
 */
export function useDragToDismiss({ isEnabled, onDismiss }) {
  const offsetY = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('drag-to-dismiss')
    .enabled(isEnabled)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      offsetY.set(withTiming(0));
      if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY))
        onDismiss();
    });
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { gesture, style };
}
