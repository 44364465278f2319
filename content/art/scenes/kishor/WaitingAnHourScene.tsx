import {
  ActivePhone,
  BookStack,
  Desk,
  Figure,
  ForegroundLeaves,
  HomeRoom,
  Scene,
  Stroke,
  WallClock,
  cast,
  palette,
} from '../../kit';

export function WaitingAnHourScene() {
  return (
    <Scene>
      <HomeRoom
        timeOfDay="evening"
        windowX={220}
        wallColor="#E6E4F4"
        dadoColor="#A9B8E0"
        curtainColor={palette.marigold}
      />
      <WallClock x={880} y={230} scale={1.7} hour={6} minute={20} color={palette.crimson} />
      <Desk x={900} y={840} scale={1.15} width={380} />
      <BookStack x={1020} y={626} scale={0.9} />
      <ActivePhone x={938} y={630} scale={1.05} rotation={12} />
      <Stroke d="M892 530l-20 -12M888 560h-24M920 506l-8 -20" color={palette.crimson} width={6} />
      <Figure
        {...cast.harleen}
        outfit="salwarKameez"
        outfitColors={{ top: palette.peacock, trim: palette.rose }}
        x={500}
        y={856}
        scale={1.12}
        pose="crossArms"
        expression="sulking"
        gaze={[1, -0.5]}
      />
      <ForegroundLeaves x={-20} y={950} scale={0.85} />
    </Scene>
  );
}
