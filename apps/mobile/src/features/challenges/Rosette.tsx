import type { Challenge } from '@ride/core/challenges/challenge';
import { formatTarget } from '@ride/core/challenges/challengeAmounts';
import { getRosetteFontSize, ROSETTE, ROSETTE_COLORS } from '@ride/core/challenges/rosette';
import type { Formatter, Quantity } from '@ride/core/formatting/Formatter';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { useRider } from '../../state/RiderContext';
import { useColors } from '../../ui/theme';
import { fonts } from '../../ui/tokens';

interface RosetteProps {
  /** A personal goal's `targetValue` is null until the rider has typed it. */
  challenge: Pick<Challenge, 'kind' | 'metric' | 'targetValue'> & Partial<Pick<Challenge, 'countedSessions'>>;
  width: number;
  /** Gray, for a challenge that ended without its badge. */
  isMuted?: boolean;
}

/** A monthly challenge or an event has one rosette for all riders, in metric units. */
function formatFace(formatter: Formatter, challenge: RosetteProps['challenge']): Quantity {
  const { kind, targetValue } = challenge;
  if (kind === 'head_to_head') return { value: '1st', unit: 'place' };
  if (targetValue === null) return { value: '?', unit: 'goal' };
  return formatTarget(
    formatter,
    challenge,
    targetValue,
    kind === 'personal' ? formatter.unitSystem : 'metric',
  );
}

/** Decorative: the text beside it names the challenge. */
export function Rosette({ challenge, width, isMuted = false }: RosetteProps) {
  const { formatter } = useRider();
  const colors = useColors();
  const { value, unit } = formatFace(formatter, challenge);
  const ribbon = isMuted ? { pleats: colors.halt, tails: colors.halt } : ROSETTE_COLORS[challenge.kind];
  const textProps = {
    x: ROSETTE.face.cx,
    textAnchor: 'middle',
    fill: isMuted ? colors.textSecondary : ROSETTE.textColor,
  } as const;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * ROSETTE.height) / ROSETTE.width}
        viewBox={`0 0 ${ROSETTE.width} ${ROSETTE.height}`}
      >
        <Path d={ROSETTE.tailsPath} fill={ribbon.tails} />
        <Path d={ROSETTE.pleatsPath} fill={ribbon.pleats} />
        <Circle {...ROSETTE.ring} />
        <Circle {...ROSETTE.face} fill={isMuted ? colors.background : ROSETTE.face.fill} />
        <SvgText
          {...textProps}
          transform={`translate(0 ${ROSETTE.valueBaseline})`}
          fontFamily={fonts.title}
          fontSize={getRosetteFontSize(value)}
        >
          {value}
        </SvgText>
        <SvgText
          {...textProps}
          transform={`translate(0 ${ROSETTE.unitBaseline})`}
          fontFamily={fonts.semibold}
          fontSize={ROSETTE.unitFontSize}
        >
          {unit.toUpperCase()}
        </SvgText>
      </Svg>
    </View>
  );
}
