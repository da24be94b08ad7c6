import { memo, useEffect, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, useAnimatedValue, View } from 'react-native';
import bodyBlink from '../../../assets/images/car/body-blink.webp';
import bodySleeping from '../../../assets/images/car/body-sleeping.webp';
import body from '../../../assets/images/car/body.webp';
import wheel from '../../../assets/images/car/wheel.webp';
import { Picture } from '../../components/Picture';

/** The car's drawing, in the units of its SVG source. */
const DRAWING = { width: 340, height: 255, wheelSize: 62, wheelTop: 179, wheelLefts: [55, 227] };
export const CAR_ASPECT_RATIO = DRAWING.width / DRAWING.height;

// One loop drives every movement, so that the JavaScript thread does nothing during the animation.
const LOOP_SEC = 12;
const WHEEL_ROTATION = { inputRange: [0, LOOP_SEC], outputRange: ['0deg', '1440deg'] };
const SECONDS = Array.from({ length: LOOP_SEC + 1 }, (_, second) => second);
const BODY_OFFSET_Y = { inputRange: SECONDS, outputRange: SECONDS.map((second) => -(second % 2)) };
const BLINK_OPACITY = {
  inputRange: [0, 4, 4.03, 4.15, 4.18, 11, 11.03, 11.15, 11.18, LOOP_SEC],
  outputRange: [0, 0, 1, 1, 0, 0, 1, 1, 0, 0],
};

interface CarProps {
  width: number;
  isMoving: boolean;
  isNightMode: boolean;
}

export const Car = memo(function Car({ width, isMoving, isNightMode }: CarProps): ReactElement {
  const loopSec = useAnimatedValue(0);
  const scale = width / DRAWING.width;
  const height = DRAWING.height * scale;
  const wheelSize = DRAWING.wheelSize * scale;

  useEffect(() => {
    if (!isMoving) return;
    const loop = Animated.loop(
      Animated.timing(loopSec, {
        toValue: LOOP_SEC,
        duration: LOOP_SEC * 1000,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => {
      loop.stop();
      loopSec.setValue(0);
    };
  }, [isMoving, loopSec]);

  return (
    <View style={{ width, height }}>
      <Animated.View style={{ transform: [{ translateY: loopSec.interpolate(BODY_OFFSET_Y) }] }}>
        <Picture source={isNightMode ? bodySleeping : body} width={width} height={height} />
        <Animated.View style={[styles.overlay, { opacity: loopSec.interpolate(BLINK_OPACITY) }]}>
          <Picture source={bodyBlink} width={width} height={height} />
        </Animated.View>
      </Animated.View>
      {DRAWING.wheelLefts.map((left) => (
        <Animated.View
          key={left}
          style={[
            styles.overlay,
            {
              left: left * scale,
              top: DRAWING.wheelTop * scale,
              transform: [{ rotate: loopSec.interpolate(WHEEL_ROTATION) }],
            },
          ]}
        >
          <Picture source={wheel} width={wheelSize} height={wheelSize} />
        </Animated.View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ overlay: { position: 'absolute' } });
