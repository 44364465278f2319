aai: AA1 IY0
aamir: AA1 M IH0 R
alappuzha: AA2 L AH0 P UH1 L AH0
almora: AH0 L M OW1 R AA0
ammi: AH1 M IY0
appa: AH1 P AA0
ba: B AA1
baba: B AA1 B AA0
bhakris: B AA1 K R IY0 Z
bhopal: B OW0 P AA1 L
bhujia: B UH1 JH IY0 AA0
bibhu: B IH1 B UW0
bikaner: B IY2 K AA0 N EH1 R
carrom: K EH1 R AH0 M
charu: CH AA1 R UW0
chawl: CH AA1 L
cuttack: K AH1 T AH0 K
dadaji: D AA1 D AA0 JH IY0
dal: D AA1 L
dalma: D AA1 L M AA0
deepak: D IY1 P AH0 K
divya: D IH1 V Y AA0
dolma: D OW1 L M AA0
faizan: F EY0 Z AA1 N
gangtok: G AE1 NG T AA0 K
guddi: G UH1 D IY0
hetal: HH EY1 T AH0 L
iba: IY1 B AA0
imran: IH0 M R AA1 N
itanagar: IY1 T AA0 N AH2 G AH0 R
jammu: JH AH1 M UW0
jignesh: JH IH0 G N EY1 SH
jorhat: JH AO1 R HH AA2 T
junali: JH UH0 N AA1 L IY0
kanyakumari: K AH2 N Y AA0 K UH0 M AA1 R IY0
kayal: K AH1 Y AH0 L
kho: K OW1
kinnaur: K IH0 N AO1 R
kolhapur: K OW1 L HH AA0 P UH2 R
kunal: K UH0 N AA1 L
kurta: K UH1 R T AA0
langar: L AH1 NG G AH0 R
lucknow: L AH1 K N AW0
mangal: M AH1 NG G AH0 L
mangaluru: M AH2 NG G AH0 L UW1 R UW0
marathi: M AH0 R AA1 T IY0
mausi: M AO1 S IY0
meenakshi: M IY0 N AA1 K SH IY0
mumbai: M UH0 M B AY1
murukku: M UH1 R UH0 K UW0
muthu: M UH1 T UW0
nagpur: N AA1 G P UH0 R
nila: N IH1 L AA0
nima: N IY1 M AA0
ninad: N IH0 N AA1 D
omkar: OW1 M K AA0 R
onam: OW1 N AH0 M
pakoras: P AH0 K AO1 R AA0 Z
pandharpur: P AH1 N D AH0 R P UH2 R
patiala: P AH2 T IY0 AA1 L AA0
pema: P EY1 M AA0
pinnis: P IH1 N IY0 Z
poha: P OW1 HH AA0
pranam: P R AH0 N AA1 M
pranjal: P R AA1 N JH AH0 L
punjab: P AH0 N JH AA1 B
puranas: P UH0 R AA1 N AH0 Z
rajkot: R AA1 JH K OW0 T
ranchi: R AA1 N CH IY0
rayan: R AH0 Y AA1 N
rohit: R OW1 HH IH0 T
roti: R OW1 T IY0
salomi: S AH0 L OW1 M IY0
shillong: SH IH0 L AO1 NG
siddharth: S IH0 D AA1 R T
simdega: S IH0 M D EY1 G AA0
simran: S IH1 M R AH0 N
srinagar: SH R IY1 N AH0 G AH0 R
sukra: S UH1 K R AA0
tamil: T AH1 M IH0 L
tanvi: T AH1 N V IY0
telugu: T EH1 L UH0 G UW0
tenzin: T EH1 N Z IH0 N
thanjavur: T AH0 N JH AA1 V UW0 R
thatha: T AA1 T AA0
theplas: T EY1 P L AA0 Z
tiruvarur: T IH2 R UH0 V AA1 R UW0 R
udaipur: UH0 D AY1 P UH0 R
vijayawada: V IH0 JH AH2 Y AH0 W AA1 D AA0
yami: Y AA1 M IY0
zaid: Z EY1 D
zoya: Z OW1 Y AA0
