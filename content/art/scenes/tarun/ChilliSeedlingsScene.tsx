import { FarmField, Figure, Scene, Shaded, cast, palette } from '../../kit';
import { Seedling } from './parts/props';
import { students } from './parts/students';

export function ChilliSeedlingsScene() {
  return (
    <Scene>
      <FarmField crop="seedlings" timeOfDay="morning" />
      <Shaded d="M0 790Q600 740 1200 790V900H0Z" fill="#B58462" />
      <Figure
        {...students.naveen}
        x={250}
        y={840}
        scale={1.05}
        pose="kneel"
        poseOverrides={{ stance: 'halfKneeling' }}
        expression="thoughtful"
        gaze={[1, 0.2]}
        heldProp={<Seedling x={16} scale={0.8} />}
      />
      <Figure
        {...cast.farmer}
        hairAccentColor={palette.cream}
        outfit="shirtAndTrousers"
        outfitColors={{ top: palette.peacock, bottom: palette.sand }}
        footwear="barefoot"
        x={950}
        y={840}
        facing="left"
        pose="kneel"
        poseOverrides={{
          leanAngle: 22,
          farArm: { elbow: [100, -90], wrist: [160, -44], hand: 'point' },
        }}
        gaze={[1, 0.5]}
      />
      {[490, 600, 710].map((x) => (
        <Seedling key={x} x={x} y={856} scale={1.1} />
      ))}
    </Scene>
  );
}
