import {
  ContactShadow,
  Figure,
  ForegroundLeaves,
  Group,
  NationalFlag,
  Scene,
  Shaded,
  Stroke,
  buildRectPath,
  palette,
  type Placement,
} from '../../kit';
import { Meadow } from './parts/backgrounds';
import { students } from './parts/students';

function Tent(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={300} />
      <Stroke d="M-230 -140L-320 0M230 -140L320 0" color={palette.cream} />
      <Shaded d="M-240 0V-140L0 -380L240 -140V0Z" fill="#6F8F5A" lightOffset={[26, 0]} />
      <path d="M0 -330L-96 0H96Z" fill="#34483A" />
      <path d="M0 -330L-96 0L-150 -70ZM0 -330L96 0L150 -70Z" fill="#9DB684" />
    </Group>
  );
}

export function CadetCampScene() {
  return (
    <Scene>
      <Meadow timeOfDay="evening">
        <Tent x={90} y={640} scale={0.55} />
        <Tent x={600} y={720} scale={1.2} />
        <NationalFlag x={1030} y={680} />
      </Meadow>
      <Figure {...students.raghav} x={330} y={870} pose="handOnHeart" gaze={[1, 0]} />
      <Figure
        {...students.keviselie}
        x={830}
        y={870}
        facing="left"
        pose="holdUp"
        gaze={[1, 0]}
        heldProp={
          <>
            <Shaded d={buildRectPath(-30, -72, 60, 72, 12)} fill={palette.sky}>
              <rect x={-25} y={-54} width={50} height={50} rx={8} fill={palette.saffron} />
              <Stroke d="M-14 -42l12 8M6 -24l10 -12M-14 -16h12" color={palette.flame} width={6} />
            </Shaded>
            <rect x={-26} y={-84} width={52} height={15} rx={4} fill={palette.crimson} />
          </>
        }
      />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
