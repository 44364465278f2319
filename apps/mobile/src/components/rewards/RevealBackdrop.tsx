import { useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { durationsMs, useThemeColors } from '../../theme';
import { FadeInView } from '../base/FadeInView';

export type RevealEffect = 'glow' | 'rays';

const RAY_COUNT = 18;
/** The centre of the light, as a fraction of the window height. */
const CENTER_Y_BY_EFFECT: Record<RevealEffect, number> = { glow: 0.26, rays: 0.45 };
const SPARKLE_PATH = 'M0-1Q0.15-0.15 1 0Q0.15 0.15 0 1Q-0.15 0.15-1 0Q-0.15-0.15 0-1Z';
/** `x` is a fraction of the window width, and `y` the distance from the centre of the light. */
const SPARKLES = [
  { x: 0.1, y: -100, size: 9 },
  { x: 0.21, y: -152, size: 5 },
  { x: 0.89, y: -116, size: 11 },
  { x: 0.92, y: 60, size: 7 },
  { x: 0.07, y: 82, size: 8 },
  { x: 0.82, y: 130, size: 5 },
];

function createRaysPath(centerX: number, centerY: number, radius: number): string {
  const rayAngle = Math.PI / RAY_COUNT;
  const getPoint = (angle: number): string =>
    `${centerX + radius * Math.cos(angle)} ${centerY + radius * Math.sin(angle)}`;
  return Array.from({ length: RAY_COUNT }, (_, index) => {
    const angle = index * 2 * rayAngle;
    return `M${centerX} ${centerY}L${getPoint(angle)}L${getPoint(angle + rayAngle)}Z`;
  }).join('');
}

export function RevealBackdrop({ effect }: { effect: RevealEffect }): ReactElement {
  const { width, height } = useWindowDimensions();
  const colors = useThemeColors();
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  const centerX = width / 2;
  const centerY = height * CENTER_Y_BY_EFFECT[effect];
  const hasRays = effect === 'rays';
  const radius = hasRays ? height * 0.42 : width * 0.62;

  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden bg-revealBackground">
      <FadeInView
        delayMs={hasRays ? durationsMs.cardFlip : 0}
        durationMs={hasRays ? durationsMs.progress : durationsMs.lampReveal}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={width} height={height}>
          <Defs>
            <RadialGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              cx={centerX}
              cy={centerY}
              r={radius}
            >
              <Stop offset={0} stopColor={colors.reward} stopOpacity={0.5} />
              <Stop offset={0.55} stopColor={colors.reward} stopOpacity={hasRays ? 0.22 : 0.12} />
              <Stop offset={1} stopColor={colors.reward} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          {hasRays ? (
            <Path d={createRaysPath(centerX, centerY, radius)} fill={fill} />
          ) : (
            <Rect width={width} height={height} fill={fill} />
          )}
          {SPARKLES.map(({ x, y, size }) => (
            <Path
              key={x}
              d={SPARKLE_PATH}
              fill={colors.rewardForeground}
              transform={`translate(${x * width} ${centerY + y}) scale(${size})`}
            />
          ))}
        </Svg>
      </FadeInView>
    </View>
  );
}
