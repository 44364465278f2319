aditya: AA0 D IH1 T Y AH0
agartala: AH1 G ER0 T AH0 L AA2
amritsar: AH0 M R IH1 T S AH0 R
anima: AH0 N IY1 M AA0
anjali: AH1 N JH AH0 L IY0
appa: AH1 P AA0
aravind: AH1 R AH0 V IH0 N D
barak: B AH0 R AA1 K
bengaluru: B EH2 NG G AH0 L UW1 R UW0
bopanna: B OW0 P AH1 N AA0
coimbatore: K OY1 M B AH0 T AO2 R
dadaji: D AA1 D AA0 JH IY0
dadu: D AA1 D UW0
danish: D AA1 N IH0 SH
debojit: D EY1 B OW0 JH IH0 T
debolina: D EY2 B OW0 L IY1 N AA0
dhanbad: D AH1 N B AA2 D
diki: D IY1 K IY0
dosa: D OW1 S AA0
eid: IY1 D
ekka: EH1 K AA0
fathima: F AA1 T IH0 M AA0
gangtok: G AE1 NG T AA0 K
ghat: G AA1 T
gowri: G AW1 R IY0
guntur: G UH0 N T UW1 R
harleen: HH ER0 L IY1 N
hyderabad: HH AY1 D R AA0 B AA2 D
ilakkiya: IH0 L AH1 K IY0 Y AA0
imphal: IH1 M F AA0 L
indore: IH0 N D AO1 R
jammu: JH AH1 M UW0
kanpur: K AA1 N P UH0 R
kaul: K AO1 L
kaveri: K AA0 V EY1 R IY0
keviselie: K EH2 V IY0 S EH1 L IY0 EH0
khushboo: K UH1 SH B UW0
kochi: K OW1 CH IY0
kodagu: K OW1 D AH0 G UW0
kohima: K OW0 HH IY1 M AA0
kota: K OW1 T AA0
kozhikode: K OW1 R IH0 K OW2 D
laddu: L AH1 D UW0
laddus: L AH1 D UW0 Z
lakshmi: L AH1 K SH M IY0
loktak: L OW1 K T AA2 K
lucknow: L AH1 K N AW0
mariam: M AH1 R IY0 AH0 M
meghana: M EY1 G AH0 N AA0
momo: M OW1 M OW0
mridangam: M R IH0 D AH1 NG G AH0 M
mysuru: M AY0 S UW1 R UW0
nagpur: N AA1 G P UH0 R
nandini: N AH1 N D IH0 N IY0
naveen: N AH0 V IY1 N
nihal: N IH0 HH AA1 L
norbu: N AO1 R B UW0
panaji: P AH1 N AH0 JH IY0
patna: P AH1 T N AA0
pema: P EY1 M AA0
pradnya: P R AH1 D N Y AA0
pranav: P R AH1 N AH0 V
puducherry: P UH2 D UH0 CH EH1 R IY0
raghav: R AA1 G AH0 V
richa: R IH1 CH AA0
rohan: R OW1 HH AH0 N
rourkela: R AW0 R K EY1 L AA0
sai: S AA1 IY0
salim: S AH0 L IY1 M
sana: S AH1 N AA0
sattu: S AH1 T UW0
shahana: SH AH0 HH AA1 N AA0
sharada: SH AA1 R AH0 D AA0
siachen: S IY0 AA1 CH EH0 N
silchar: S IH1 L CH AA0 R
soham: S OW1 HH AH0 M
tawi: T AH1 V IY0
teja: T EY1 JH AA0
tejas: T EY1 JH AH0 S
thoibi: T OY1 B IY0
verma: V ER1 M AA0
vikrant: V IH0 K R AA1 N T
yasmin: Y AA0 S M IY1 N
