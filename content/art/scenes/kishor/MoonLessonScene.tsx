import {
  BookRow,
  Dhurrie,
  Figure,
  HomeRoom,
  OpenBook,
  Scene,
  Shaded,
  WallShelf,
  buildEllipsePath,
  cast,
  palette,
} from '../../kit';

export function MoonLessonScene() {
  return (
    <Scene>
      <HomeRoom wallColor="#FCE3CF" dadoColor="#B7D3A0" curtainColor={palette.water}>
        <BookRow x={150} y={250} />
        <WallShelf x={160} y={250} width={240} />
        <BookRow x={1040} y={250} mirrored />
        <WallShelf x={1040} y={250} width={240} />
      </HomeRoom>
      <Dhurrie x={600} y={820} scale={1.35} color={palette.terracotta} />
      <Figure
        {...cast.chutki}
        x={600}
        y={790}
        scale={0.95}
        pose="cheer"
        poseOverrides={{ stance: 'crossLegged' }}
        expression="happy"
      />
      <Figure
        {...cast.imran}
        outfit="kurta"
        outfitColors={{ top: palette.peacock }}
        x={230}
        y={830}
        scale={1.2}
        pose="holdPole"
        poseOverrides={{ stance: 'crossLegged' }}
        expression="calm"
        heldProp={
          <>
            <path d="M46 -20L400 -56V6L46 12Z" fill={palette.flame} opacity={0.3} />
            <Shaded d="M-30 -14H24L46 -22V14L24 8H-30Z" fill={palette.indigo} />
          </>
        }
      />
      <Figure
        {...cast.nila}
        hairColor="black"
        skin="amber"
        outfitColors={{ top: palette.rose }}
        x={980}
        y={830}
        scale={1.2}
        facing="left"
        pose="holdUp"
        poseOverrides={{ stance: 'crossLegged' }}
        expression="happy"
        heldProp={
          <Shaded d={buildEllipsePath(4, -34, 34)} fill={palette.flame} lightOffset={[26, 0]} />
        }
      />
      <OpenBook x={600} y={856} scale={0.7} color={palette.indigo} />
    </Scene>
  );
}
