# Word: ARPAbet with stress digits. These apply to every stage; <stage>.yaml overrides them.
anthill: AE1 N T HH IH2 L
apologise: AH0 P AA1 L AH0 JH AY2 Z
aren't: AA1 R N T
hmm: HH AH1 M
lullabies: L AH1 L AH0 B AY2 Z
ma'am: M AE1 M
maths: M AE1 TH S
memorise: M EH1 M ER0 AY2 Z
metre: M IY1 T ER0
metres: M IY1 T ER0 Z
mmm: AH1 M
mumbai: M UH0 M B AY1
neighbourhood: N EY1 B ER0 HH UH2 D
plaiting: P L AE1 T IH0 NG
postwoman: P OW1 S T W UH2 M AH0 N
practise: P R AE1 K T IH0 S
practised: P R AE1 K T IH0 S T
practises: P R AE1 K T IH0 S IH0 Z
practising: P R AE1 K T IH0 S IH0 NG
shh: SH UH1 SH
they're: DH EH1 R
whoo: HH UW1
