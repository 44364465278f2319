import {
  AmbientLight,
  Carton,
  DottedStroke,
  Group,
  Puddle,
  Rain,
  Shaded,
  Stroke,
  WallShelf,
  buildEllipsePath,
  buildRectPath,
  palette,
  repeatPath,
  type BackgroundProps,
  type Placement,
} from '../../../kit';
import { Sky } from '../../../kit/backgrounds/Sky';
import { Skyline } from '../../../kit/backgrounds/architecture';
import { EarthGround } from '../../../kit/backgrounds/ground';
import { GrassScatter, TreeLine } from '../../../kit/backgrounds/landscapeParts';
import { Portrait } from './props';
import { students } from './students';

export function Roadside({ timeOfDay = 'day', children }: BackgroundProps) {
  return (
    <>
      <Sky timeOfDay={timeOfDay} sunPosition={[1090, 110]} />
      <AmbientLight timeOfDay={timeOfDay}>
        <Skyline y={600} scale={1.1} color="#EBCDBD" />
        <TreeLine y={610} />
        <EarthGround top={650} color="#E6CDAE" />
        <rect y={634} width={1200} height={22} fill="#A99CA6" />
        <path
          d={repeatPath(8, (index) => buildRectPath(index * 160, 634, 80, 22))}
          fill={palette.flame}
        />
        {children}
      </AmbientLight>
    </>
  );
}

/** The grass starts at y = 600. */
export function Meadow({ timeOfDay = 'day', children }: BackgroundProps) {
  return (
    <>
      <Sky timeOfDay={timeOfDay} />
      <AmbientLight timeOfDay={timeOfDay}>
        <path d="M0 470Q200 340 430 450T860 420T1200 440V620H0Z" fill="#B7D3C8" />
        <TreeLine y={570} />
        <rect y={600} width={1200} height={300} fill="#B9D98A" />
        <path d="M0 760Q400 700 760 750T1200 730V900H0Z" fill="#A6CE74" />
        <GrassScatter top={640} />
        {children}
      </AmbientLight>
    </>
  );
}

const ADVERTISED_STUDENTS = [students.neil, students.sana, students.tejas];

export function GoldenHoarding(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke d="M-330 -380V0M330 -380V0" color="#9C8E98" width={18} />
      <Shaded d={buildRectPath(-390, -610, 780, 236, 14)} fill={palette.marigold}>
        <rect x={-374} y={-594} width={748} height={204} rx={8} fill={palette.flame} />
        <DottedStroke d="M-380 -602H380M-380 -382H380" color={palette.cream} width={7} />
      </Shaded>
      {ADVERTISED_STUDENTS.map((character, index) => (
        <Portrait
          key={index}
          character={character}
          x={index * 180 - 270}
          y={-492}
          color={palette.cream}
        />
      ))}
      <circle cx={270} cy={-492} r={80} fill={palette.cream} />
      <DottedStroke d={buildEllipsePath(270, -492, 68)} color={palette.saffron} width={7} />
    </Group>
  );
}

/** The street is under water down to y = 720, where the shop's raised pavement starts. */
export function FloodedShop() {
  return (
    <Roadside timeOfDay="overcast">
      <rect y={590} width={1200} height={140} fill="#9DB9C4" />
      <Stroke
        d="M40 630h90M220 670h120M420 624h80M90 700h70M520 690h90"
        color={palette.cream}
        opacity={0.6}
      />
      <EarthGround top={720} color="#D9C7B4" />
      <Rain />
      <Shaded d={buildRectPath(740, 130, 480, 620)} fill="#F3D9A8" />
      <rect x={780} y={220} width={420} height={530} fill="#B98D68" />
      <WallShelf x={990} y={360} width={380} />
      <WallShelf x={990} y={490} width={380} />
      <Carton x={1120} y={360} scale={0.55} />
      <Shaded d="M730 100H1200V210H680Z" fill={palette.peacock}>
        <Stroke
          d={repeatPath(6, (index) => `M${770 + index * 90} 90l-44 130`)}
          color={palette.cream}
          width={36}
        />
      </Shaded>
      <Puddle x={150} y={850} />
    </Roadside>
  );
}
