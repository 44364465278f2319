import { Figure, ForegroundLeaves, Scene, SchoolBag, Slate, cast, palette } from '../../kit';
import { LadakhValley, PrayerFlags } from './parts';

export function ThankingTeacherScene() {
  return (
    <Scene>
      <LadakhValley />
      <PrayerFlags y={0} />
      <PrayerFlags x={600} y={0} />
      <Figure
        {...cast.stanzin}
        x={380}
        y={840}
        scale={1.3}
        pose="namaste"
        expression="happy"
        gaze={[1, -0.5]}
      />
      <Figure
        {...cast.aunt}
        x={840}
        y={846}
        scale={0.95}
        facing="left"
        pose="holdUp"
        expression="happy"
        gaze={[1, 0.5]}
        outfit="salwarKameez"
        footwear="shoes"
        heldProp={<Slate x={10} />}
      />
      <SchoolBag x={190} y={846} color={palette.marigold} />
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
