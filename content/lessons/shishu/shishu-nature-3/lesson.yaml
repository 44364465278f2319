topicId: 7
order: 3
title:
  hi: एक कटोरा खुशी
  en: A bowl of joy
pictureDescription:
  hi: हेतल नल बंद कर रही है और गौरैयाँ पानी के कटोरे पर आई हैं।
  en: Hetal turns off the tap while sparrows gather at a bowl of water.
story:
  hi: |-
    कच्छ की दोपहर तप रही थी। हेतल ने नल से कटोरा भरा और बाहर रख दिया।

    एक गौरैया आई। फिर दो। फिर तीन! चोंच डुबाई, पंख भिगोए। छप, छप, चीं, चीं!

    इतने-से पानी में इतनी खुशी!

    तभी पीछे से आवाज़ आई। टप, टप। नल खुला रह गया था! तमाशा छोड़कर हेतल दौड़ी और नल कस दिया।

    “यह पानी कल के कटोरे का है।”
  en: |-
    It was a burning afternoon in Kutch. Hetal filled a bowl and set it outside.

    One sparrow came. Then two. Then three! Splish, splash, cheep, cheep!

    So much joy from so little water!

    Then she heard something. Drip, drip. She had left the tap open! Hetal left the fun, ran back and turned it tight.

    “That water is for tomorrow’s bowl.”
verse:
  devanagari: आपो हि ष्ठा मयोभुवः ।
  translit: āpo hi ṣṭhā mayobhuvaḥ
  wordMeanings:
    - word: आपः
      hi: हे जल
      en: O waters
    - word: हि
      hi: सचमुच
      en: truly
    - word: स्थ
      hi: तुम हो (मन्त्र में "ष्ठा")
      en: you are (chanted as "ṣṭhā")
    - word: मयोभुवः
      hi: सुख देने वाले
      en: givers of joy
  meaning:
    hi: हे जल, तुम सचमुच सुख देने वाले हो!
    en: O water, you truly bring us joy!
  source:
    hi: ऋग्वेद 10.9.1
    en: Rigveda 10.9.1
  edition: Shakala recension, Aufrecht's edition (mandala.sukta.verse)
  variantNote: 'Sandhi only: the e-text continues मयोभुवस् ता; the excerpt ends at this word, so its final स् becomes a visarga.'
practice:
  hi: आज मुझे पानी लेकर हर बार नल बंद करना है।
  en: Today I will turn off the tap every time I use it.
homeTask:
  hi: सोने से पहले देखो कि घर का कोई नल टपक तो नहीं रहा।
  en: Before bed, check that no tap at home is dripping.
questions:
  - key: q1
    prompt:
      hi: हेतल की तरह तुमने सुना कि नल टपक रहा है। क्या करना ठीक है?
      en: Like Hetal, you hear a tap dripping. What should you do?
    options:
      - hi: बहता छोड़ देना
        en: Leave it running
        picture: leave-tap
      - hi: जाकर नल बंद करना
        en: Go and turn off the tap
        picture: close-tap
      - hi: पानी में छप-छप करना
        en: Splash in the water
        picture: splash-water
    correctIndex: 1
    explanation:
      hi: बचाया हुआ पानी किसी की प्यास बुझाएगा।
      en: The water that we save can be someone’s drink.
  - key: q2
    prompt:
      hi: “आपो हि ष्ठा मयोभुवः।” सुख देने वाला किसे कहा है?
      en: “Apo hi shtha mayobhuvah.” What is called a giver of joy?
    options:
      - hi: मिठाई को
        en: Sweets
        picture: laddus
      - hi: सूरज को
        en: The sun
        picture: sun
      - hi: पानी को
        en: Water
        picture: water
    correctIndex: 2
    explanation:
      hi: आपः यानी जल। पानी सबको सुख देता है।
      en: Apah means the waters. Water brings joy to all.
  - key: q3
    prompt:
      hi: गर्मी है और आँगन में चिड़ियाँ प्यासी हैं। क्या करना ठीक है?
      en: The birds in your yard are thirsty in summer. What should you do?
    options:
      - hi: कटोरे में पानी रखना
        en: Put out a water bowl
        picture: water-birds
      - hi: नल खुला छोड़ देना
        en: Leave the tap running
        picture: leave-tap
      - hi: उन्हें पिंजरे में रखना
        en: Keep them in a cage
        picture: cage-bird
    correctIndex: 0
    explanation:
      hi: एक कटोरे से प्यास भी बुझती है और पानी भी नहीं बहता।
      en: One bowl gives them a drink and wastes nothing.
