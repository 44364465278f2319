topicId: 7
order: 3
title:
  hi: पूरी गरमी की चटनी
  en: Chutney all summer
pictureDescription:
  hi: इबा उखड़ा हुआ पुदीना हाथ में लिए है और मामा उसे ऊपर की पत्तियाँ चुनना सिखा रहे हैं।
  en: Iba holds an uprooted mint plant while her uncle shows her how to pick just the top leaves.
story:
  hi: |-
    “चटनी के लिए थोड़ा पुदीना ले आ!” इबा को खेलने जाने की जल्दी थी। शिलांग में घर के पीछे वाली क्यारी में उसने मुट्ठी कसी और खींचा। तीन पौधे जड़ समेत हाथ में आ गए।

    मामा ने देखा। “वाह, आज तो खूब चटनी बनेगी। और अगले हफ़्ते?” इबा ने क्यारी के तीन गड्ढे देखे। फिर बचे हुए पौधे गिने। बस चार थे।

    मामा ने एक पौधे की ऊपर वाली पत्तियाँ चुटकी से तोड़ीं। “इतना लो, तो यहीं से दो नई डालियाँ फूटेंगी।” सहेलियाँ बुला रही थीं, पर इबा ने तीनों पौधे वापस रोपे, पानी दिया और एक-एक फुनगी चुनी।

    एक पौधा नहीं बचा। बाकी इतने घने हुए कि पूरी गरमी चटनी बनी। अब छोटा भाई क्यारी की ओर दौड़ता है, तो इबा पुकारती है, “चुटकी से, मुट्ठी से नहीं!”
  en: |-
    “Fetch some mint for the chutney!” Iba was in a hurry to play. In the garden behind her house in Shillong, she grabbed and pulled. Three plants came up, roots and all.

    “Plenty of chutney today,” said her uncle. “And next week?” Iba looked at the three holes. Then she counted the plants that were left. Only four.

    He pinched the top leaves off one. “Take this much, and two new shoots will grow here.” Her friends were calling, but Iba replanted all three, watered them, and picked the tips one by one.

    One plant did not survive. The rest grew so bushy that there was chutney all summer. Now, when her little brother runs to the garden, Iba calls, “Fingers, not fists!”
verse:
  devanagari: |-
    पुष्पं पुष्पं विचिन्वीत मूलच्छेदं न कारयेत् ।
    मालाकार इवारामे न यथाङ्गारकारकः ॥
  translit: |-
    puṣpaṃ puṣpaṃ vicinvīta mūlacchedaṃ na kārayet
    mālākāra ivārāme na yathāṅgārakārakaḥ
  wordMeanings:
    - word: पुष्पम्
      hi: फूल
      en: flower
    - word: पुष्पम्
      hi: फूल (एक-एक करके)
      en: by flower
    - word: विचिन्वीत
      hi: चुनना चाहिए
      en: one should pick
    - word: मूलच्छेदम्
      hi: जड़ की कटाई
      en: the cutting of the root
    - word: न
      hi: नहीं
      en: not
    - word: कारयेत्
      hi: करानी चाहिए
      en: one should cause
    - word: मालाकारः
      hi: माला बनाने वाला, माली
      en: a garland maker
    - word: इव
      hi: की तरह
      en: like
    - word: आरामे
      hi: बगीचे में
      en: in a garden
    - word: न
      hi: नहीं
      en: not
    - word: यथा
      hi: की तरह
      en: like
    - word: अङ्गारकारकः
      hi: पेड़ जलाकर कोयला बनाने वाला
      en: one who burns trees for charcoal
  meaning:
    hi: बगीचे के माली की तरह एक-एक फूल चुनो, पर जड़ मत काटो। वैसा मत करो, जैसे कोई कोयले के लिए पूरा पेड़ ही जला देता है।
    en: Pick flower by flower, like a garland maker in a garden, but never cut the root. Do not act like someone who burns the whole tree for charcoal.
  source:
    hi: महाभारत, उद्योगपर्व 34.18 (विदुरनीति)
    en: Mahabharata, Udyoga Parva 34.18 (Vidura Niti)
  edition: BORI critical edition
practice:
  hi: आज मुझे प्रकृति से उतना ही लेना है, जितनी ज़रूरत हो।
  en: Today I will take from nature only as much as I need.
homeTask:
  hi: किसी बड़े से सीखो कि पौधे को नुकसान पहुँचाए बिना पत्तियाँ कैसे चुनते हैं।
  en: Ask an adult to show you how to pick leaves without harming the plant.
questions:
  - key: q1
    prompt:
      hi: इबा चटनी के लिए पुदीना कैसे ले कि पौधा भी बढ़ता रहे?
      en: How should Iba gather mint for chutney so that the plant keeps growing?
    options:
      - hi: जड़ समेत खींच ले
        en: Pull it up by the roots
      - hi: सारी पत्तियाँ नोच ले
        en: Strip off every single leaf
      - hi: पूरी क्यारी ही खोदकर निकाल ले
        en: Dig up the whole bed
      - hi: ऊपर की पत्तियाँ चुन ले
        en: Pinch off the top leaves
    correctIndex: 3
    explanation:
      hi: जड़ बची रहे, तो पौधा बार-बार नई पत्तियाँ देता है।
      en: While its root is safe, a plant keeps giving new leaves.
  - key: q2
    prompt:
      hi: “मूलच्छेदं न कारयेत्” क्या करने से रोकता है?
      en: What does “mūlacchedaṃ na kārayet” tell us not to do?
    options:
      - hi: जड़ काटने से
        en: Cut the root
      - hi: फूल चुनने से
        en: Pick flowers
      - hi: बीज बोने से
        en: Sow the seed
      - hi: माला बनाने से
        en: Make garlands
    correctIndex: 0
    explanation:
      hi: मूल यानी जड़ और छेद यानी काटना।
      en: Mūla is the root, and cheda is cutting.
  - key: q3
    prompt:
      hi: बगीचे से एक-एक फूल चुनने वाले माली का तरीका अच्छा क्यों है?
      en: A garland maker picks flowers one by one. Why is his way a good one?
    options:
      - hi: वह ज़्यादा पैसे कमाता है
        en: He earns a lot more money
      - hi: वह काम जल्दी निपटाता है
        en: He finishes his work sooner
      - hi: वह लेकर भी पौधा जीवित रखता है
        en: He takes, yet leaves the plant alive
      - hi: वह बगीचे से कुछ नहीं लेता
        en: He takes nothing from the garden
    correctIndex: 2
    explanation:
      hi: माली को कल फिर फूल मिलेंगे। जला हुआ पेड़ दोबारा कुछ नहीं देता।
      en: The garland maker will have flowers tomorrow. A burnt tree gives nothing again.
  - key: q4
    prompt:
      hi: अपने पेड़ के अमरूद ऊँची डाल पर लगे हैं। उन्हें कैसे लेना ठीक है?
      en: The guavas on your tree are on a high branch. How should you get them?
    options:
      - hi: पूरी डाल खींचकर तोड़ लेना
        en: Pull the whole branch off
      - hi: बड़ों की मदद से पके फल चुनना
        en: Pick ripe ones with an adult’s help
      - hi: कच्चे-पक्के सब झाड़ देना
        en: Knock down all, ripe or not
      - hi: पेड़ को काटकर छोटा कर देना
        en: Chop the tree down to size
    correctIndex: 1
    explanation:
      hi: डाल सलामत रहेगी, तो अगले साल भी फल आएँगे।
      en: An unharmed branch will bear fruit next year too.
