import { EarthGround } from '../../../kit/backgrounds/ground';
import { Sky } from '../../../kit/backgrounds/Sky';
import {
  Boulder,
  ContactShadow,
  DottedStroke,
  Group,
  Leaf,
  Plate,
  Shaded,
  Stroke,
  VegetableBasket,
  buildEllipsePath,
  buildRectPath,
  palette,
  repeatPath,
  type Placement,
} from '../../../kit';

/** A hand cart; its deck is at y = -190. */
export function VegetableCart(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={210} />
      <VegetableBasket x={-90} y={-186} scale={0.9} />
      <VegetableBasket x={84} y={-186} scale={0.9} color="#8A5A9E" />
      <Shaded d={buildRectPath(-200, -192, 400, 44, 8)} fill={palette.peacock} />
      {[-120, 120].map((x) => (
        <Group key={x} x={x} y={-74}>
          <Stroke
            d={`${buildEllipsePath(0, 0, 68)}M-68 0H68M0 -68V68M-48 -48L48 48M-48 48L48 -48`}
            color={palette.wood}
            width={9}
          />
        </Group>
      ))}
    </Group>
  );
}

/** A barrel drum that lies on its side. */
export function Dhol(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={100} />
      <Shaded d="M-84 -112Q0 -140 84 -112V-14Q0 14 -84 -14Z" fill={palette.crimson}>
        <Stroke d="M-80 -108L84 -90L-80 -66L84 -42L-80 -18" color={palette.flame} />
      </Shaded>
      <ellipse cx={-84} cy={-63} rx={12} ry={50} fill={palette.wood} />
      <ellipse cx={84} cy={-63} rx={22} ry={52} fill={palette.wood} />
      <ellipse cx={86} cy={-63} rx={16} ry={44} fill={palette.sand} />
    </Group>
  );
}

export function FritterPlate(placement: Placement) {
  return (
    <Plate {...placement}>
      {[
        [-34, -30],
        [34, -30],
        [0, -52],
      ].map(([x, y]) => (
        <Group key={x} x={x} y={y} rotation={-8}>
          <Shaded d={buildEllipsePath(0, 0, 44, 15)} fill={palette.marigold} lightOffset={[3, -4]}>
            <DottedStroke d="M-26 -2H28" color={palette.terracotta} />
          </Shaded>
        </Group>
      ))}
    </Plate>
  );
}

export function MudBoat(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={52} />
      <Leaf y={-26} scale={0.55} />
      <Shaded d="M-58 -36Q0 -22 58 -36Q46 0 26 0H-26Q-46 0 -58 -36Z" fill={palette.wood} />
    </Group>
  );
}

/** A sheet on the floor with the outline of an apple, centered on the origin. */
export function AppleDrawing(placement: Placement) {
  return (
    <Group {...placement}>
      <path d="M-96 -46H96L122 46H-122Z" fill="#FFFFFF" />
      <Stroke
        d="M0 -18C-64 -42 -66 34 -14 32Q0 26 14 32C66 34 64 -42 0 -18L8 -36"
        color={palette.wood}
      />
      <Leaf x={6} y={-28} rotation={78} scale={0.3} />
    </Group>
  );
}

/** A line of five-colored flags that sags from the origin toward +x. */
export function PrayerFlags(placement: Placement) {
  const colors = ['#2F6DB5', '#FFFFFF', palette.crimson, palette.leaf, palette.flame];
  return (
    <Group {...placement}>
      <Stroke d="M0 0Q300 140 600 0" color={palette.wood} width={3} />
      {[...colors, ...colors].map((color, index) => {
        const ratio = (index + 0.5) / 10;
        return (
          <Group
            key={index}
            x={ratio * 600}
            y={280 * ratio * (1 - ratio)}
            rotation={25 - 50 * ratio}
          >
            <rect x={-23} width={46} height={54} fill={color} />
          </Group>
        );
      })}
    </Group>
  );
}

/** A round mud house of Kutch, with a conical thatch. */
export function BhungaHut(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={190} />
      <Shaded d="M-160 -200H160V-10Q0 20 -160 -10Z" fill={palette.cream} lightOffset={[22, 0]}>
        <Stroke
          d={`M-160 -44${repeatPath(10, () => 'l16 -20l16 20')}`}
          color={palette.clay}
          width={6}
        />
        <DottedStroke d="M-160 -150H160" color={palette.peacock} width={8} />
        <path d={buildRectPath(-36, -130, 72, 160, 30)} fill={palette.peacock} />
      </Shaded>
      <Shaded d="M0 -350L196 -190Q0 -156 -196 -190Z" fill="#D9A857" lightOffset={[22, -4]}>
        <Stroke
          d="M0 -340L-110 -180M0 -340L-36 -170M0 -340L40 -170M0 -340L114 -180"
          color={palette.wood}
          opacity={0.3}
        />
      </Shaded>
    </Group>
  );
}

/** A treeless high valley under snow peaks. The ground starts at y = 640. */
export function LadakhValley() {
  return (
    <>
      <Sky timeOfDay="day" />
      <Shaded d="M0 430L170 250L330 400L560 210L780 400L990 270L1200 430V660H0Z" fill="#BDB9DA">
        <path
          d="M0 200H1200V320L1040 330L990 350L930 320L680 300L620 330L560 290L500 330L440 300L230 320L170 340L110 310H0Z"
          fill="#FFFFFF"
        />
      </Shaded>
      <Shaded
        d="M0 470Q130 400 290 480Q520 600 760 520Q1020 400 1200 440V660H0Z"
        fill="#DDB98F"
        lightOffset={[0, 12]}
      />
      {[
        [40, 500],
        [1010, 470],
        [1090, 530],
      ].map(([x, y]) => (
        <Group key={x} x={x} y={y}>
          <Shaded d="M6 0H114L120 84H0Z" fill={palette.cream} />
          <path
            d={`${buildRectPath(0, -10, 120, 16, 3)}${repeatPath(3, (index) => buildRectPath(20 + index * 30, 26, 18, 24))}`}
            fill={palette.terracotta}
          />
        </Group>
      ))}
      <EarthGround top={640} color="#F1DBB6" />
      <Boulder x={1060} y={720} scale={0.8} />
    </>
  );
}
