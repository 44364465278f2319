import {
  ActivePhone,
  Bedroom,
  Chair,
  Figure,
  Football,
  LampLightContext,
  Scene,
  Stroke,
  ThoughtBubble,
  WallClock,
  cast,
  palette,
} from '../../kit';

export function OneMoreRoundScene() {
  return (
    <Scene>
      <LampLightContext value={{ x: 480, y: 460, radius: 480 }}>
        <Bedroom timeOfDay="night">
          <WallClock x={130} y={380} scale={0.8} hour={10} minute={45} />
        </Bedroom>
      </LampLightContext>
      <Figure
        {...cast.joel}
        outfit="teeAndShorts"
        x={420}
        y={850}
        scale={1.2}
        pose="holdUp"
        poseOverrides={{ stance: 'seated' }}
        seat={<Chair />}
        expression="thoughtful"
        gaze={[1, -0.3]}
        heldProp={<ActivePhone view="video" scale={0.85} rotation={8} />}
      />
      <ThoughtBubble x={850} y={230} scale={1.35}>
        <Stroke d="M-64 30V-50H70V30" color={palette.peacock} width={7} />
        <Stroke
          d="M-36 -48V28M-10 -48V28M16 -48V28M42 -48V28M-62 -24H68M-62 2H68"
          color={palette.steel}
          width={2}
        />
        <Stroke d="M-80 34H84" color={palette.leaf} width={10} />
        <Football y={62} scale={0.7} />
      </ThoughtBubble>
      <Football x={900} y={850} scale={1.2} />
    </Scene>
  );
}
