import {
  Classroom,
  Foliage,
  Group,
  Playground,
  Riverbank,
  Stroke,
  createRange,
  palette,
  shadeColor,
  tintColor,
  type Placement,
} from '../../../kit';
import { EarthGround } from '../../../kit/backgrounds/ground';
import { Sky } from '../../../kit/backgrounds/Sky';

export function KabaddiCourt({ timeOfDay = 'day' }: { timeOfDay?: 'day' | 'morning' }) {
  return (
    <Playground timeOfDay={timeOfDay}>
      <path d="M110 660H1090L1300 900H-100Z" fill={tintColor(palette.clay, 0.4)} />
      <Stroke
        d="M-100 900L110 660H1090L1300 900M600 660V900M340 660L250 900M860 660L950 900"
        color={palette.cream}
        width={7}
      />
    </Playground>
  );
}

/** The classroom with a pair of scales chalked on its blackboard. */
export function AlgebraClassroom() {
  return (
    <Classroom>
      <rect
        x={382}
        y={172}
        width={476}
        height={276}
        rx={4}
        fill={shadeColor(palette.peacock, 0.26)}
      />
      <Stroke
        d="M610 216V390M570 392H650M520 236H700M520 236L484 330H556ZM700 236L664 330H736ZM484 330Q520 362 556 330M664 330Q700 362 736 330"
        color={palette.cream}
        width={5}
      />
      <Stroke
        d="M508 304h22v22h-22ZM688 318h0.1M702 318h0.1M716 318h0.1"
        color={palette.flame}
        width={8}
      />
    </Classroom>
  );
}

export function RiverGhat() {
  return (
    <Riverbank timeOfDay="morning">
      {createRange(4).map((index) => (
        <Group key={index} y={590 + index * 76}>
          <rect width={1200} height={310} fill={tintColor('#DDB48C', 0.42 - index * 0.08)} />
          {index < 3 && <rect y={58} width={1200} height={18} fill="#C79C78" />}
        </Group>
      ))}
    </Riverbank>
  );
}

function MangroveTree({ seed, ...placement }: Placement & { seed: number }) {
  return (
    <Group {...placement}>
      <Stroke d="M0 -70V-190M0 -130L-44 -190M0 -120L46 -190" color={palette.wood} width={16} />
      <Stroke
        d="M0 -90Q-60 -70 -72 0M0 -70Q-30 -50 -32 4M0 -70Q30 -50 28 4M0 -90Q60 -70 74 0"
        color={palette.wood}
        width={9}
      />
      <Foliage
        y={-230}
        scale={0.9}
        seed={seed}
        color={tintColor(seed % 2 ? palette.leaf : palette.peacock, 0.22)}
      />
    </Group>
  );
}

/** A tidal creek; the far bank is at y = 500 and the embankment starts at y = 720. */
export function MangroveCreek() {
  return (
    <>
      <Sky timeOfDay="morning" sunPosition={[760, 90]} />
      <rect y={300} width={1200} height={170} fill={tintColor(palette.peacock, 0.55)} />
      <rect y={460} width={1200} height={80} fill={tintColor(palette.wood, 0.5)} />
      {createRange(7).map((index) => (
        <MangroveTree
          key={index}
          seed={index + 1}
          x={index * 196 + 10}
          y={476 + (index % 2) * 10}
          scale={index % 2 ? 1.05 : 0.9}
        />
      ))}
      <rect y={536} width={1200} height={190} fill={tintColor(palette.water, 0.15)} />
      <Stroke
        d="M0 580H1200M70 630H1200M20 680H1200"
        color={palette.cream}
        dashArray="60 130"
        opacity={0.7}
      />
      <EarthGround top={720} color="#DDBF98" />
    </>
  );
}
