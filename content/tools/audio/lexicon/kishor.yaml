abbu: AH1 B UW0
adil: AA1 D IH0 L
agartala: AH1 G ER0 T AH0 L AA2
aizawl: AY1 Z AO0 L
almora: AH0 L M OW1 R AA0
ammi: AH1 M IY0
ananya: AH0 N AH1 N Y AA0
anganwadi: AA1 NG G AH0 N W AA2 D IY0
arif: AA1 R IH0 F
bapi: B AA1 P IY0
bastar: B AH1 S T ER0
bengali: B EH0 NG G AA1 L IY0
bhavana: B AA1 V AH0 N AA0
bikash: B IH0 K AA1 SH
birsa: B IH1 R S AA0
brahmaputra: B R AH2 M AH0 P UH1 T R AH0
chandigarh: CH AH1 N D IY0 G AH2 R
chennai: CH EH1 N AY0
dal: D AA1 L
darbhanga: D ER0 B AH1 NG G AA0
deepak: D IY1 P AH0 K
didi: D IY1 D IY0
dorje: D AO1 R JH EY0
farhan: F ER0 HH AA1 N
ghat: G AA1 T
gondi: G OW1 N D IY0
guddi: G UH1 D IY0
guwahati: G UW2 W AA0 HH AA1 T IY0
harleen: HH ER0 L IY1 N
hubballi: HH UH1 B AH0 L IY0
hyderabad: HH AY1 D R AA0 B AA2 D
imphal: IH1 M F AA0 L
imran: IH0 M R AA1 N
indore: IH0 N D AO1 R
ira: IY1 R AA0
jodhpur: JH OW1 D P UH0 R
kabaddi: K AH0 B AH1 D IY0
kabir: K AH0 B IY1 R
kamla: K AH1 M L AA0
karthik: K AA1 R T IH0 K
khumbar: K UH1 M B AA0 R
kokborok: K AO1 K B AO0 R AO2 K
kolkata: K OW0 L K AA1 T AA0
komal: K OW1 M AH0 L
leh: L EY1
maheshwar: M AH0 HH EY1 SH W ER0
mahi: M AA1 HH IY0
margao: M AA1 R G AW0
mawii: M OY1 IY0
meena: M IY1 N AA0
meghna: M EY1 G N AA0
mohit: M OW1 HH IH0 T
nani: N AA1 N IY0
narmada: N ER1 M AH0 D AA0
naveen: N AH0 V IY1 N
nayan: N AH1 Y AH0 N
neem: N IY1 M
omkar: OW1 M K AA0 R
phoolo: P UW1 L OW0
poonam: P UW1 N AH0 M
prajwal: P R AH1 JH W AH0 L
pune: P UW1 N EY0
raipur: R AY1 P UH0 R
rajasthan: R AA1 JH AH0 S T AA2 N
ralte: R AA1 L T EY0
ranchi: R AA1 N CH IY0
rasam: R AH1 S AH0 M
reva: R EY1 V AA0
rigzin: R IH1 G Z IH0 N
rimjhim: R IH1 M JH IH0 M
ritwik: R IH1 T W IH0 K
riya: R IY1 Y AA0
rohtak: R OW1 T AH0 K
roti: R OW1 T IY0
sai: S AA1 IY0
sakshi: S AA1 K SH IY0
sana: S AH1 N AA0
sari: S AA1 R IY0
saris: S AA1 R IY0 Z
simran: S IH1 M R AH0 N
sourav: S AO1 R AH0 V
stanzin: S T AE1 N Z IH0 N
sukmati: S UH1 K M AH0 T IY0
sundarbans: S UH1 N D ER0 B AH0 N Z
surat: S UW1 R AH0 T
tanvi: T AH1 N V IY0
tapas: T AA1 P AH0 S
tomba: T OW1 M B AA0
verma: V ER1 M AA0
warangal: W AH1 R AH0 NG G AH0 L
zoya: Z OW1 Y AA0
