import { Bicycle, Courtyard, Figure, ForegroundLeaves, Scene, cast, palette } from '../../kit';
import { MotionArcs } from './parts';

export function FirstBicycleRideScene() {
  return (
    <Scene>
      <Courtyard timeOfDay="evening" />
      <Figure
        {...cast.jeet}
        x={400}
        y={846}
        scale={1.2}
        pose="cycle"
        expression="happy"
        outfit="teeAndShorts"
        seat={<Bicycle />}
      />
      <MotionArcs x={200} y={560} mirrored color={palette.cream} />
      <Figure
        {...cast.harleen}
        x={930}
        y={840}
        scale={1.02}
        facing="left"
        pose="cheer"
        expression="laughing"
        outfit="salwarKameez"
      />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
