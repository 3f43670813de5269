import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../styles/colors.ts';

const hook = 'v-7c0-5 7-5 7-12a7 7 0 0 0-14 0';

/** A shirt and a pleated skirt on a rail, with a boot and a bag beneath. */
const RailDrawing = (): ReactElement => (
  <Svg viewBox="0 0 340 300" width="100%" height="100%" style={StyleSheet.absoluteFill}>
    <Path d="M58 284V122a112 112 0 0 1 224 0v162z" fill={colors.accent} />
    <G fill="none" stroke={colors.ink} strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round">
      <Path d="M4 284h332M26 284V70a14 14 0 0 1 14-14h260a14 14 0 0 1 14 14v214" />

      <Path d={`M116 78${hook}`} />
      <Path
        d="M103 82 79 92q-7 3-9 11l-16 76 15 4 14-56v72q33 12 66 0v-72l14 56 15-4-16-76q-2-8-9-11l-24-10z"
        fill={colors.page}
      />
      <Path d="M105 78h22l4 7-6 16-9-9-9 9-6-16z" fill={colors.page} />
      <Path d="m105 78 11 14 11-14M116 92v113M83 127l1-16M149 127l-1-16M56 169l15 4M176 169l-15 4M127 118h14v13l-7 4-7-4z" />
      {[116, 138, 160, 182].map((y) => (
        <Circle key={y} cx={110} cy={y} r={0.8} />
      ))}

      <Path d={`M234 78${hook}M205 78h58`} />
      <Path d="m213 97-29 121 13-1 10 8 13-3 14 6 14-6 13 3 10-8 13 1-29-121z" fill={colors.accentSoft} />
      <Path
        d="m218 97-21 120M223 97l-16 128M229 97l-9 125M234 97v131M239 97l9 125M245 97l16 128M250 97l21 120"
        strokeWidth={1.5}
      />
      <Path d="M213 86h42v11h-42z" fill={colors.ink} />
      <Path d="M217 75h6v14h-6zM245 75h6v14h-6z" fill={colors.page} />

      <Path d="M88 238h24c0 14 2 22 12 26l14 5q8 3 8 15h-28l-18-7v7H87c-3-16 3-26 1-46z" fill={colors.page} />
      <Path d="M95 238v16a5 5 0 0 0 10 0v-16zM87 276h13v8H87z" fill={colors.ink} />

      <Path d="M176 252c0-26 26-26 26 0" />
      <Path d="M167 252h44l5 32h-54z" fill={colors.page} />
      <Path d="m166 259 23 10 23-10" />
      <Circle cx={189} cy={269} r={2.5} fill={colors.ink} />
    </G>
  </Svg>
);

export default RailDrawing;
