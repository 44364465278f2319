import { Canvas, Group, createRange } from '../kit/drawing';
import { AppIcon } from '../kit/icons/AppIcon';
import { LampIcon } from '../kit/icons/LampIcon';
import { palette } from '../kit/palette';

const LEAF_PATH = 'M0 0C.45-.25.35-.7 0-1C-.35-.7-.45-.25 0 0';
const ORANGE = '#E9782B';
const SWAG_COUNT = 6;
const SWAG_WIDTH = 128;
const FLOWERS_PER_SWAG = 9;
const SEAL_PETAL_COUNT = 22;

function Leaves({ x }: { x: number }) {
  return [156, 204, 180].map((rotation) => (
    <path
      key={rotation}
      transform={`translate(${x} 26) rotate(${rotation}) scale(26 ${rotation === 180 ? 48 : 38})`}
      d={LEAF_PATH}
      fill={rotation === 180 ? '#3C8C4A' : '#6DB35C'}
    />
  ));
}

function Flower({ index }: { index: number }) {
  const [petalColor, centerColor] =
    index % 2 === 0 ? [ORANGE, '#F79A45'] : [palette.marigold, '#FFCB5C'];
  const swagPosition = index / FLOWERS_PER_SWAG;
  return (
    <Group
      x={22 + swagPosition * SWAG_WIDTH}
      y={25 + 24 * Math.abs(Math.sin(swagPosition * Math.PI))}
    >
      {createRange(9).map((petal) => (
        <circle
          key={petal}
          transform={`rotate(${petal * 40})`}
          cx={6.1}
          r={3.4}
          fill={petalColor}
        />
      ))}
      <circle r={5} fill={centerColor} />
    </Group>
  );
}

function Seal() {
  return (
    <Group x={406} y={474}>
      {[
        { color: ORANGE, length: 58, phase: 0 },
        { color: palette.marigold, length: 54, phase: 0.5 },
      ].flatMap(({ color, length, phase }) =>
        createRange(SEAL_PETAL_COUNT).map((petal) => (
          <path
            key={color + petal}
            transform={`rotate(${((petal + phase) * 360) / SEAL_PETAL_COUNT}) translate(0 -26) scale(26 ${length - 26})`}
            d={LEAF_PATH}
            fill={color}
          />
        )),
      )}
      <circle r={36} fill="#FFF3DB" />
    </Group>
  );
}

/** Everything on a certificate but its text, which the server draws in the same coordinates. */
export function CertificateTemplate({ hasRank }: { hasRank: boolean }) {
  return (
    <Canvas width={812} height={574}>
      <rect width={812} height={574} fill={palette.peacock} />
      <rect x={16} y={16} width={780} height={542} rx={6} fill="#FFFCF5" />
      <path
        d="M28 60V546H784V60M246 313H566"
        fill="none"
        stroke={palette.marigold}
        strokeWidth={1.5}
      />
      {createRange(SWAG_COUNT - 1).map((index) => (
        <Leaves key={index} x={22 + (index + 1) * SWAG_WIDTH} />
      ))}
      {createRange(SWAG_COUNT * FLOWERS_PER_SWAG + 1).map((index) => (
        <Flower key={index} index={index} />
      ))}
      <clipPath id="app-icon-corners">
        <rect width={1024} height={1024} rx={228} />
      </clipPath>
      <Group x={337} y={88} scale={36 / 1024}>
        <g clipPath="url(#app-icon-corners)">
          <AppIcon />
        </g>
      </Group>
      {['translate(50 200)', 'translate(762 200) scale(-1 1)'].map((transform) => (
        <g key={transform} transform={`${transform} scale(${120 / 256})`}>
          <LampIcon lit />
        </g>
      ))}
      <Seal />
      {!hasRank && (
        <Group x={379} y={444} scale={54 / 256}>
          <LampIcon lit />
        </Group>
      )}
    </Canvas>
  );
}
