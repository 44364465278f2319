import type { ReactNode } from 'react';
import {
  Clip,
  ContactShadow,
  Figure,
  Group,
  Sapling,
  Shaded,
  SoilMound,
  Stroke,
  buildEllipsePath,
  buildRectPath,
  palette,
  shadeColor,
  type Character,
  type Placement,
} from '../../../kit';

export function Portrait({
  character,
  color = palette.sky,
  ...placement
}: Placement & { character: Character; color?: string }) {
  return (
    <Group {...placement}>
      <Clip d={buildEllipsePath(0, 0, 80)}>
        <circle r={80} fill={color} />
        <Figure {...character} y={character.body === 'elder' ? 322 : 336} x={-8} scale={0.56} />
      </Clip>
    </Group>
  );
}

/** A sheet of paper whose bottom center is the origin; it is 110 wide and `height` high. */
export function Sheet({
  height = 140,
  children,
  ...placement
}: Placement & { height?: number; children: ReactNode }) {
  return (
    <Group {...placement}>
      <Shaded d={buildRectPath(-55, -height, 110, height, 5)} fill="#FFFFFF" lightOffset={[4, -3]}>
        {children}
      </Shaded>
    </Group>
  );
}

export function Seedling(placement: Placement) {
  return (
    <Group {...placement}>
      <SoilMound scale={0.45} />
      <Sapling y={-12} scale={0.45} />
    </Group>
  );
}

export function TiedSack({ color = palette.sand, ...placement }: Placement & { color?: string }) {
  return (
    <Group {...placement}>
      <Shaded
        d="M-16 -132L-32 -164Q0 -152 32 -164L16 -132Q72 -104 68 -22Q68 0 44 0H-44Q-68 0 -68 -22Q-72 -104 -16 -132Z"
        fill={color}
      >
        <Stroke
          d="M-8 -124Q-30 -100 -34 -72M10 -124Q26 -104 30 -84"
          color={shadeColor(color, 0.25)}
        />
      </Shaded>
      <Stroke d="M-18 -132H18" color={palette.terracotta} width={8} />
    </Group>
  );
}

/** Faces +x and carries a delivery box. */
export function DeliveryScooter(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={210} />
      {[-130, 150].map((x) => (
        <g key={x}>
          <circle cx={x} cy={-48} r={48} fill={palette.ink} />
          <circle cx={x} cy={-48} r={24} fill={palette.steel} />
        </g>
      ))}
      <Stroke d="M150 -48L104 -270H62" color="#6A5C6C" width={14} />
      <Shaded
        d="M-200 -62Q-204 -160 -120 -164H-24Q-40 -86 10 -84H60Q96 -110 84 -240H122Q150 -170 148 -116Q200 -110 206 -66H110Q96 -46 70 -46H-70L-80 -62Z"
        fill={palette.peacock}
      />
      <rect x={-170} y={-190} width={160} height={30} rx={15} fill={palette.ink} />
      <circle cx={126} cy={-256} r={18} fill={palette.flame} />
      <Shaded d={buildRectPath(-216, -310, 130, 122, 12)} fill={palette.saffron}>
        <Stroke d="M-216 -280H-86" color={palette.cream} width={8} />
      </Shaded>
    </Group>
  );
}

/** Covers the drawing on the `Classroom` board; `children` use the board's center as origin. */
export function BoardDrawing({ children }: { children: ReactNode }) {
  return (
    <Group x={620} y={310}>
      <rect
        x={-238}
        y={-138}
        width={476}
        height={276}
        rx={4}
        fill={shadeColor(palette.peacock, 0.26)}
      />
      {children}
    </Group>
  );
}
