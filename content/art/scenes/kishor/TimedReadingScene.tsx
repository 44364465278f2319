import {
  AlarmClock,
  Dhurrie,
  Figure,
  HeldBook,
  HomeRoom,
  Mudha,
  Scene,
  VegetableBasket,
  cast,
  palette,
} from '../../kit';

export function TimedReadingScene() {
  return (
    <Scene>
      <HomeRoom timeOfDay="evening" windowX={640} curtainColor={palette.peacock} />
      <Dhurrie x={420} y={836} scale={0.8} color={palette.peacock} />
      <Figure
        {...cast.fathima}
        outfit="salwarKameez"
        outfitColors={{ top: palette.rose }}
        x={350}
        y={836}
        scale={1.25}
        pose="readCrossLegged"
        expression="calm"
        gaze={[0.5, 0.9]}
        heldProp={<HeldBook color={palette.indigo} />}
      />
      <AlarmClock x={600} y={846} scale={0.95} />
      <Figure
        {...cast.zoyaMother}
        body="elder"
        hairAccentColor={palette.cream}
        accessories={['glasses']}
        x={950}
        y={840}
        scale={1.02}
        facing="left"
        pose="sit"
        seat={<Mudha />}
        expression="calm"
        gaze={[1, 0.3]}
      />
      <VegetableBasket x={730} y={866} scale={0.75} color={palette.leaf} />
    </Scene>
  );
}
