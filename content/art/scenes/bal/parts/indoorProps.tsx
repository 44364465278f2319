import {
  Apple,
  BookRow,
  ContactShadow,
  ContactShadowContext,
  Group,
  MealPlate,
  MilkGlass,
  RotiPlate,
  Shaded,
  Stroke,
  WaterDrop,
  buildEllipsePath,
  buildRectPath,
  createRange,
  palette,
  shadeColor,
  type Placement,
} from '../../../kit';

export function GeometryBox(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d={buildRectPath(-60, -58, 120, 58, 10)} fill="#3F7FC4" lightOffset={[4, -8]} />
      <path
        d="M0 -52L6 -39L20 -37L10 -28L12 -14L0 -21L-12 -14L-10 -28L-20 -37L-6 -39Z"
        fill={palette.flame}
      />
    </Group>
  );
}

/** The nozzle is at (44, -112) and points to +x. */
export function SprayBottle(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded
        d="M-10 -96H10V-76Q28 -64 28 -10Q28 0 18 0H-18Q-28 0 -28 -10Q-28 -64 -10 -76Z"
        fill={palette.water}
      />
      <path d="M-20 -124H44V-102H20L30 -78L20 -76L8 -94H-16Z" fill={palette.crimson} />
      {createRange(30).map((index) => {
        const distance = 20 + index * 6;
        return (
          <circle
            key={index}
            cx={44 + distance}
            cy={-112 + distance * 0.3 * Math.sin(index * 2.4) + distance ** 2 / 420}
            r={4.5}
            fill={palette.sky}
          />
        );
      })}
    </Group>
  );
}

/** A cardboard dial with foods in place of numerals, centered on the origin. */
export function MealClock(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d={buildEllipsePath(0, 0, 150)} fill={palette.saffron} />
      <circle r={132} fill={palette.sky} />
      <ContactShadowContext value={false}>
        <MealPlate y={-66} scale={0.62} />
        <Apple x={88} y={28} scale={0.7} />
        <RotiPlate y={106} scale={0.58} />
        <MilkGlass x={-88} y={34} scale={0.75} />
      </ContactShadowContext>
      <Stroke d="M0 -52V0L44 4" color={palette.indigo} width={9} />
      <circle r={10} fill={palette.crimson} />
    </Group>
  );
}

/** An open bookcase, 260 units wide and 400 high. */
export function Bookcase(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={156} />
      <Shaded d={buildRectPath(-130, -400, 260, 400, 8)} fill={palette.wood} />
      {[-266, -142, -18].map((y, index) => (
        <Group key={y} y={y}>
          <rect x={-114} y={-112} width={228} height={112} fill={shadeColor(palette.wood, 0.45)} />
          <BookRow x={index === 1 ? 26 : -46} mirrored={index === 1} />
          {index !== 1 && <BookRow x={70} scale={0.56} mirrored />}
        </Group>
      ))}
    </Group>
  );
}

export function SoakedBook(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d="M-62 -52H62Q74 -28 62 -4H-62Z" fill={palette.sand} />
      <Stroke
        d="M-56 -36q15 -10 30 0t30 0t30 0t30 0M-56 -20q15 -10 30 0t30 0t30 0t30 0"
        color={palette.water}
      />
      <Stroke d="M68 -64Q30 -48 0 -58T-64 -54V-4H66" color={palette.indigo} width={11} />
      <WaterDrop x={60} y={56} scale={0.3} />
      <WaterDrop x={48} y={110} scale={0.3} />
    </Group>
  );
}

export function SpilledLunchBox(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={110} />
      <Shaded d="M-40 2Q-10 -40 30 -22Q80 -20 96 4Q30 18 -40 2Z" fill={palette.flame}>
        <Stroke d="M4 -16l6 2M34 -4l6 -3M58 -8l5 3M18 2h5" color={palette.leaf} width={5} />
      </Shaded>
      <Stroke
        d="M104 -6l8 2M92 18l8 -2M50 22l8 2M6 22l8 -2M118 10h6"
        color={palette.flame}
        width={6}
      />
      <Group x={-52} y={-32} rotation={-24}>
        <Shaded d={buildRectPath(-52, -22, 104, 44, 12)} fill={palette.steel} />
        <Stroke d="M-54 20H54" color={shadeColor(palette.steel, 0.3)} width={7} />
      </Group>
    </Group>
  );
}

/** A windmill of unpainted cardboard. */
export function CardboardWindmill(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={84} />
      <Shaded d={buildRectPath(-72, -14, 144, 16, 4)} fill={palette.wood} />
      <Shaded d="M-38 -12L-18 -170H18L38 -12Z" fill="#C99A62" />
      {[20, 110, 200, 290].map((rotation) => (
        <Group key={rotation} y={-164} rotation={rotation}>
          <Shaded d="M-4 0V-96H34L26 -22L4 -14V0Z" fill="#B07C48" lightOffset={[4, 0]} />
        </Group>
      ))}
      <circle cy={-164} r={10} fill={palette.steel} />
    </Group>
  );
}
