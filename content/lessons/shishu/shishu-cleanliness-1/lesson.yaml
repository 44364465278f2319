topicId: 4
order: 1
title:
  hi: मिट्टी के दस्ताने
  en: Muddy gloves
pictureDescription:
  hi: अप्पू साबुन से हाथ धो रहा है और अम्मूम्मा केले के पकौड़े लिए खड़ी हैं।
  en: Appu washes his hands with soap while Ammoomma waits with banana fritters.
story:
  hi: |-
    अप्पू ने आँगन में मिट्टी की नावें बनाईं। तभी खुशबू आई। केले के गरम पकौड़े! उसने झट हाथ बढ़ाया।

    अम्मूम्मा हँसीं, “ये भूरे दस्ताने भी खाओगे?”

    अप्पू ने हाथ देखे। पेट बोला, अभी खाओ! पर अप्पू नल पर गया और साबुन लिया। आगे मल, पीछे मल, उँगलियों के बीच मल। भूरा पानी बह गया, छल, छल, छल।

    “दस्ताने उतर गए! अब दो पकौड़े!”
  en: |-
    Appu was making mud boats in the yard. Sniff, sniff. Hot banana fritters! Out shot his hand.

    His grandmother laughed. “Will you eat those brown gloves too?”

    Appu’s tummy said, eat now! But Appu went to the tap and took the soap. Rub the fronts, rub the backs, rub in between. Away ran the brown water.

    “Gloves off, Ammoomma! Two fritters, please!”
verse:
  devanagari: अद्भिर्गात्राणि शुध्यन्ति ।
  translit: adbhirgātrāṇi śudhyanti
  wordMeanings:
    - word: अद्भिः
      hi: पानी से
      en: with water
    - word: गात्राणि
      hi: शरीर के अंग
      en: the parts of the body
    - word: शुध्यन्ति
      hi: साफ़ होते हैं
      en: become clean
  meaning:
    hi: पानी से हमारे हाथ-पैर और सारे अंग साफ़ होते हैं।
    en: Water makes our hands, our feet and our whole body clean.
  source:
    hi: मनुस्मृति 5.109
    en: Manusmriti 5.109
  edition: SARIT e-text numbering; adhyaya.verse, first pada; 5.108 in some editions
practice:
  hi: आज मुझे खाने से पहले साबुन से हाथ धोने हैं।
  en: Today I will wash my hands with soap before I eat.
homeTask:
  hi: हर बार खाने से पहले साबुन से हाथ धोकर दिखाओ।
  en: Wash your hands with soap before every meal, and show them.
questions:
  - key: q1
    prompt:
      hi: अप्पू की तरह तुम्हारे हाथों में मिट्टी लगी है और भूख भी लगी है। पहले क्या करना है?
      en: Like Appu, you are hungry and your hands are muddy. What comes first?
    options:
      - hi: कपड़ों से हाथ पोंछना
        en: Wipe hands on clothes
        picture: wipe-on-shirt
      - hi: साबुन से हाथ धोना
        en: Wash your hands with soap
        picture: wash-hands
      - hi: झट से खाना खाना
        en: Eat straight away
        picture: eat
    correctIndex: 1
    explanation:
      hi: साबुन और पानी से मिट्टी भी जाती है और कीटाणु भी।
      en: Soap and water wash away both mud and germs.
  - key: q2
    prompt:
      hi: “अद्भिर्गात्राणि शुध्यन्ति।” शरीर किससे साफ़ होता है?
      en: “Adbhir gatrani shudhyanti.” What makes the body clean?
    options:
      - hi: पानी से
        en: Water
        picture: water
      - hi: दूध से
        en: Milk
        picture: milk
      - hi: धूप से
        en: Sunshine
        picture: sun
    correctIndex: 0
    explanation:
      hi: अद्भिः का अर्थ है, पानी से।
      en: Adbhih means with water.
  - key: q3
    prompt:
      hi: शौचालय के बाद हाथ धोने के लिए पानी के साथ क्या चाहिए?
      en: You wash your hands after the toilet. What do you need with the water?
    options:
      - hi: कंघी
        en: A comb
        picture: comb
      - hi: दाँतों का ब्रश
        en: A toothbrush
        picture: toothbrush
      - hi: साबुन
        en: Soap
        picture: soap
    correctIndex: 2
    explanation:
      hi: जो कीटाणु दिखते नहीं, साबुन उन्हें भी हटा देता है।
      en: Soap removes even the germs that we cannot see.
