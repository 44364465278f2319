import {
  Bunting,
  Figure,
  ForegroundLeaves,
  Playground,
  Scene,
  Stroke,
  cast,
  palette,
  type Character,
} from '../../kit';

const alia: Character = { ...cast.tara, skin: 'honey', outfit: 'jersey' };

const gauri: Character = { ...cast.meena, outfit: 'jersey' };

export function ThreeLeggedRaceScene() {
  return (
    <Scene>
      <Playground layout="assembly">
        <Bunting y={4} width={1200} sag={30} />
        <Stroke d="M0 740H1200M0 880H1200" color={palette.cream} width={8} />
      </Playground>
      <Figure
        {...gauri}
        x={690}
        y={840}
        scale={1.2}
        pose="walk"
        expression="laughing"
        poseOverrides={{ nearArm: { elbow: [-100, -90], wrist: [-150, -60], hand: 'grip' } }}
      />
      <Figure
        {...alia}
        x={474}
        y={854}
        scale={1.2}
        pose="kick"
        expression="happy"
        poseOverrides={{
          headAngle: -4,
          leanAngle: -2,
          farArm: { elbow: [60, -80], wrist: [76, -50], hand: 'grip' },
        }}
      />
      <Stroke d="M570 762Q606 774 644 764" color={palette.marigold} width={18} />
      <Stroke
        d="M606 766C560 716 560 770 606 766C630 706 660 756 606 766L590 806M606 766L624 804"
        color={palette.peacock}
        width={7}
      />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
