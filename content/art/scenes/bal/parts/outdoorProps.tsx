import {
  ContactShadow,
  DottedStroke,
  Group,
  Leaf,
  Mango,
  Shaded,
  Stroke,
  buildRectPath,
  palette,
  type Placement,
} from '../../../kit';

export function Brick(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={52} />
      <Shaded d={buildRectPath(-44, -36, 88, 36, 4)} fill={palette.terracotta} />
      <path d="M-44 -34L-32 -50H34L44 -34Z" fill={palette.clay} />
    </Group>
  );
}

/** A blue whistling thrush facing +x. */
export function WhistlingThrush(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke d="M-6 -24V0h10M12 -24V0h10" color={palette.ink} />
      <path d="M-24 -52L-84 -44L-76 -22L-20 -30Z" fill={palette.indigo} />
      <Shaded
        d="M-40 -48Q-10 -60 4 -80C14 -108 56 -102 54 -72C54 -30 20 -14 -8 -20Q-32 -26 -40 -48Z"
        fill="#3D5BC0"
        lightOffset={[3, -6]}
      />
      <path d="M-38 -44Q-4 -74 20 -56Q12 -28 -38 -44Z" fill={palette.indigo} />
      <DottedStroke d="M-8 -48L10 -55" color={palette.water} width={4} />
      <path d="M51 -86L76 -82L53 -72Z" fill={palette.flame} />
      <circle cx={36} cy={-82} r={7} fill={palette.cream} />
      <circle cx={37} cy={-82} r={4.5} fill={palette.ink} />
    </Group>
  );
}

/** A cloth bag of vegetables; the origin is the top of its handle. */
export function ShoppingBag(placement: Placement) {
  return (
    <Group {...placement}>
      <Leaf x={-20} y={70} rotation={-36} scale={0.7} />
      <Mango x={30} y={74} scale={0.6} />
      <Stroke d="M-30 56Q0 -56 30 56" color={palette.wood} width={7} />
      <Shaded d="M-54 50H54L60 140Q0 156 -60 140Z" fill={palette.rose}>
        <DottedStroke d="M-56 72H56M-58 124H58" color={palette.cream} />
      </Shaded>
    </Group>
  );
}

/** A low plant with paired leaves. */
export function MintPlant(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke d="M0 0V-120" color={palette.peacock} width={5} />
      {[0, 1, 2].flatMap((tier) =>
        [-1, 1].map((side) => (
          <Leaf
            key={`${tier}:${side}`}
            y={-34 - tier * 40}
            rotation={side * (70 - tier * 16)}
            scale={0.66 - tier * 0.1}
            color={tier === 1 ? palette.peacock : palette.leaf}
          />
        )),
      )}
    </Group>
  );
}

/** A drum with a cloth tied over its mouth, which is at y = -250. */
export function RainDrum(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={116} />
      <Shaded
        d="M-84 -250H84Q112 -120 84 -6Q0 14 -84 -6Q-112 -120 -84 -250Z"
        fill="#3F7FC4"
        lightOffset={[16, 0]}
      >
        <Stroke
          d="M-104 -160Q0 -140 104 -160M-104 -74Q0 -54 104 -74"
          color={palette.indigo}
          width={7}
          opacity={0.5}
        />
      </Shaded>
      <Shaded
        d="M-88 -252Q0 -282 88 -252L98 -204Q70 -192 48 -202Q0 -182 -48 -202Q-70 -192 -98 -204Z"
        fill={palette.cream}
      />
      <Stroke d="M-90 -234Q0 -210 90 -234" color={palette.crimson} width={5} />
    </Group>
  );
}
