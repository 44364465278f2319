aapa: AA1 P AA0
aarav: AA1 R AH0 V
acharya: AA0 CH AA1 R Y AH0
acharyadevo: AA0 CH AA2 R Y AH0 D EY1 V OW0
adbhir: AH1 D B IH0 R
adyam: AA1 D Y AH0 M
ahimsa: AH0 HH IH1 M S AA0
akrodhena: AH0 K R OW0 D EY1 N AH0
alia: AA1 L IY0 AA0
amma: AH1 M AA0
ammoomma: AH0 M UW1 M AA0
amritsar: AH0 M R IH1 T S AH0 R
andamans: AE1 N D AH0 M AH0 N Z
apo: AA1 P OW0
appu: AH1 P UW0
ati: AH1 T IY0
babai: B AA1 B AY0
babuji: B AA1 B UW0 JH IY2
bapa: B AA1 P AA0
bastar: B AH1 S T AH0 R
bengaluru: B EH2 NG G AH0 L UW1 R UW0
bhadraya: B AH1 D R AH0 Y AA2
bhava: B AH1 V AH0
bhavantu: B AH0 V AH1 N T UW0
bhumeh: B UW1 M EY0 HH AH0
bhumih: B UW1 M IY0 HH IY0
bindu: B IH1 N D UW0
chakshusha: CH AH1 K SH UH0 SH AA2
chara: CH AH1 R AH0
chinmayi: CH IH1 N M AH0 Y IY0
cuttack: K AH1 T AH0 K
dadaji: D AA1 D AA0 JH IY2
dal: D AA1 L
daphi: D AA1 F IY0
dayam: D AH0 Y AA1 M
dharma: D AH1 R M AH0
dharmah: D AH1 R M AH0 HH AH0
dharmam: D AH1 R M AH0 M
didi: D IY1 D IY0
dolma: D OW1 L M AA0
fateh: F AH1 T EH0
gangtok: G AE1 NG T AA2 K
gatrani: G AA0 T R AA1 N IY0
gauri: G AW1 R IY0
ghatah: G AH1 T AH0 HH AH0
gudiya: G UH1 D IY0 Y AA0
gurnoor: G UH0 R N UW1 R
gurutara: G UH1 R UH0 T AH0 R AA2
harikeshebhyah: HH AH2 R IY0 K EY0 SH EY1 B Y AH0 HH AH0
hetal: HH EY1 T AH0 L
howrah: HH AW1 R AA0
idlis: IH1 D L IY0 Z
ishaan: IY0 SH AA1 N
jagrata: JH AA1 G R AH0 T AH0
jaipur: JH AY1 P UH0 R
jala: JH AH1 L AH0
jalebis: JH AH0 L EY1 B IY0 Z
jayate: JH AH1 Y AH0 T EY2
jayet: JH AH0 Y EY1 T
jeet: JH IY1 T
jodhpur: JH OW1 D P UH0 R
johar: JH OW0 HH AA1 R
julley: JH UW1 L EY0
kabir: K AH0 B IY1 R
kannada: K AH1 N AH0 D AA0
karagre: K AH0 R AA1 G R EY0
kayal: K AH1 Y AH0 L
khalu: K AH1 L UW0
kramashah: K R AH1 M AH0 SH AH0 HH AH0
krodham: K R OW1 D AH0 M
kurvanti: K UH0 R V AH1 N T IY0
kutch: K AH1 CH
kutumbakam: K UH0 T UH1 M B AH0 K AH0 M
laddu: L AH1 D UW0
laddus: L AH1 D UW0 Z
lakshmih: L AH1 K SH M IY0 HH IY0
lasya: L AA1 S Y AA0
leh: L EY1
lipsa: L IH1 P S AA0
lucknow: L AH1 K N AW0
ludo: L UW1 D OW0
mata: M AA1 T AA0
matridevo: M AA2 T R IH0 D EY1 V OW0
mawii: M OY1 IY0
mayobhuvah: M AH0 Y OW1 B UH0 V AH0 HH AH0
meenu: M IY1 N UW0
mishti: M IH1 SH T IY0
mitrasya: M IH0 T R AH1 S Y AH0
mizoram: M IH0 Z OW1 R AH0 M
namaste: N AH0 M AH1 S T EY0
namo: N AH1 M OW0
neem: N IY1 M
nima: N IY1 M AA0
nipatena: N IH0 P AA0 T EY1 N AH0
paati: P AA1 T IY0
paramam: P AH1 R AH0 M AH0 M
paramo: P AH1 R AH0 M OW2
pihu: P IY1 HH UW0
pitridevo: P IH2 T R IH0 D EY1 V OW0
poha: P OW1 HH AA0
pongal: P OW1 NG G AH0 L
pune: P UW1 N EY0
purnima: P UW1 R N IH0 M AA0
puryate: P UW1 R Y AH0 T EY2
reena: R IY1 N AA0
rohan: R OW1 HH AH0 N
roti: R OW1 T IY0
sadhanam: S AA1 D AH0 N AH0 M
sadhavah: S AA1 D AH0 V AH0 HH AH0
sangacchadhvam: S AH2 NG G AH0 CH AH1 D V AH0 M
santosha: S AH0 N T OW1 SH AH0
santoshah: S AH0 N T OW1 SH AH0 HH AH0
sarvatra: S AH0 R V AH1 T R AH0
sarve: S AH1 R V EY0
satyam: S AH1 T Y AH0 M
satyameva: S AH2 T Y AH0 M EY1 V AH0
shariram: SH AH0 R IY1 R AH0 M
shillong: SH IH0 L AO1 NG
shimla: SH IH1 M L AA0
shtha: SH T AA1
shudhyanti: SH UH0 D Y AH1 N T IY0
stanzin: S T AA1 N Z IH0 N
sukham: S UH1 K AH0 M
sukhinah: S UH1 K IH0 N AH0 HH AH0
sukmati: S UH1 K M AH0 T IY0
tomba: T OW1 M B AA0
utsaha: UH0 T S AA1 HH AH0
uttishthata: UH0 T IH1 SH T AH0 T AH0
vacham: V AA1 CH AH0 M
vada: V AH1 D AH0
vadata: V AH1 D AH0 T AH0
varanasi: V AA0 R AA1 N AH0 S IY0
varjayet: V AH1 R JH AH0 Y EY2 T
vasate: V AH1 S AH0 T EY2
vasudha: V AH1 S UH0 D AA2
vasudhaiva: V AH2 S UH0 D AY1 V AH0
veer: V IY1 R
vriksha: V R IH1 K SH AH0
vrikshebhyo: V R IH0 K SH EY1 B Y OW0
