# Word: ARPAbet with stress digits. These apply to every stage; <stage>.yaml overrides them.
hmm: HH AH1 M
mmm: AH1 M
shh: SH UH1 SH
