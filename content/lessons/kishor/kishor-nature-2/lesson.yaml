topicId: 7
order: 2
title:
  hi: बाघ की चौकीदार
  en: The tiger’s guard
pictureDescription:
  hi: तापस और उसकी वनरक्षक माँ तटबंध से मैंग्रोव का जंगल देख रहे हैं, जहाँ दूर एक बाघ खड़ा है।
  en: From the embankment, Tapas and his mother, a forest guard, see a tiger far off among the mangroves.
story:
  hi: |-
    सुंदरबन के उस स्कूल में लड़के तापस को “बाघ की चौकीदार का बेटा” कहते थे। यह तारीफ़ नहीं थी। बाघ बापी की दो बकरियाँ ले गया था, और तापस की वनरक्षक माँ ने बापी के चाचा को जंगल काटने से रोका था। तापस ने कहना शुरू कर दिया कि माँ तो बस दफ़्तर में बैठती हैं।

    “तुम बाघ की तरफ़ हो या हमारी?” एक रात उसने पूछा।

    माँ जूतों से कीचड़ खुरचती रहीं। “बापी का नुकसान सच्चा है, मैंने मुआवज़े की अर्ज़ी लगाई है। पर बाघ न होता, तो यह जंगल कब का कट जाता।”

    मई में चक्रवात आया। पूरा गाँव रात भर आश्रय घर में दुबका रहा। दो दिन बाद तापस माँ के साथ तटबंध पर गया। पूरब में, जहाँ किनारा नंगा था, बाँध टूट चुका था और खेतों में खारा पानी भरा था। उनकी तरफ़ मैंग्रोव के पेड़ नुचे-टूटे खड़े थे, और उनके पीछे बाँध साबुत था। खाड़ी के पार जड़ों के बीच कुछ धारीदार हिला।

    स्कूल खुला, तो शिक्षक ने पूछा कि किनारे पर पौधे लगाना कौन सिखा सकता है। बापी बगल में ही बैठा था। तापस खड़ा हो गया। “मेरी माँ, सर। वे बाघ की चौकीदार हैं।”
  en: |-
    At his school in the Sundarbans, Tapas was called the tiger guard’s son. It was no compliment. A tiger had taken two of Bapi’s goats, and Tapas’s mother, a forest guard, had stopped Bapi’s uncle from felling trees. Tapas began telling people she only worked in the office.

    “Are you on the tiger’s side or ours?” he asked one night.

    She kept scraping mud off her boots. “Bapi’s loss is real, and I’ve filed his claim. But without the tiger, that forest would have been cut long ago.”

    The cyclone came in May. The village spent the night in the shelter. Two days later Tapas walked the embankment with his mother. To the east, where the shore was bare, it had burst, and the fields lay under salt water. On their side the mangroves stood torn and ragged, and behind them the bank had held. Across the creek, something striped moved among the roots.

    When school reopened, the teacher asked who could show them how to plant the shore. Bapi was sitting right beside him. Tapas stood up. “My mother, sir. She’s the tiger guard.”
verse:
  devanagari: |-
    निर्वनो वध्यते व्याघ्रो निर्व्याघ्रं छिद्यते वनम् ।
    तस्माद्व्याघ्रो वनं रक्षेद्वनं व्याघ्रं च पालयेत् ॥
  translit: |-
    nirvano vadhyate vyāghro nirvyāghraṃ chidyate vanam
    tasmādvyāghro vanaṃ rakṣedvanaṃ vyāghraṃ ca pālayet
  wordMeanings:
    - word: निर्वनः
      hi: वन के बिना
      en: without the forest
    - word: वध्यते
      hi: मारा जाता है
      en: is killed
    - word: व्याघ्रः
      hi: बाघ
      en: the tiger
    - word: निर्व्याघ्रम्
      hi: बाघ के बिना
      en: without the tiger
    - word: छिद्यते
      hi: काट दिया जाता है
      en: is cut down
    - word: वनम्
      hi: वन
      en: the forest
    - word: तस्मात्
      hi: इसलिए
      en: therefore
    - word: व्याघ्रः
      hi: बाघ
      en: the tiger
    - word: वनम्
      hi: वन की
      en: the forest
    - word: रक्षेत्
      hi: रक्षा करे
      en: should guard
    - word: वनम्
      hi: वन
      en: the forest
    - word: व्याघ्रम्
      hi: बाघ का
      en: the tiger
    - word: च
      hi: और
      en: and
    - word: पालयेत्
      hi: पालन करे
      en: should shelter
  meaning:
    hi: वन के बिना बाघ मारा जाता है और बाघ के बिना वन काट दिया जाता है। इसलिए बाघ वन की रक्षा करे और वन बाघ का पालन करे। श्रीकृष्ण प्रकृति के इस उदाहरण से समझाते हैं कि कौरवों और पाण्डवों को एक-दूसरे की आवश्यकता है।
    en: Without the forest the tiger is killed; without the tiger the forest is cut down. So the tiger should guard the forest, and the forest should shelter the tiger. Krishna uses this example from nature to show that the Kauravas and the Pandavas need each other.
  source:
    hi: महाभारत, उद्योगपर्व 29.48
    en: Mahabharata, Udyoga Parva 29.48
  edition: BORI critical edition
reflection:
  hi: कौन-सा जीव तुम्हें बेकार या डरावना लगता है? वह न रहे, तो उसके साथ और क्या चला जाएगा?
  en: Which creature seems useless or frightening to you? If it vanished, what else would go with it?
practice:
  hi: आज मुझे अपने आसपास के एक जीव के बारे में पता करना है कि वह किस पर निर्भर है और उस पर कौन।
  en: Today I will find out what one creature near me depends on, and what depends on it.
homeTask:
  hi: अपने इलाके के एक पेड़ और उस पर निर्भर तीन जीवों का चित्र बनाकर घर में समझाओ।
  en: Draw a local tree with three creatures that depend on it, and explain the drawing at home.
questions:
  - key: q1
    prompt:
      hi: चक्रवात पूरे तट से टकराया। खुले किनारे पर तटबंध टूट गया, पर मैंग्रोव के पीछे बचा रहा। क्यों?
      en: A cyclone hit the whole coast. The embankment broke along the bare shore but held behind the mangroves. Why?
    options:
      - hi: उस किनारे के पेड़ पहले ही काट दिए गए थे
        en: That shore had been cleared of trees
      - hi: चक्रवात उस ओर पहुँचा ही नहीं
        en: The cyclone never reached that side
      - hi: मैंग्रोव ने लहरों का ज़ोर तोड़ दिया
        en: Mangroves weakened the waves
      - hi: जड़ों ने वहाँ की मिट्टी ढीली कर दी थी
        en: The roots had loosened the soil there
    correctIndex: 2
    explanation:
      hi: बाघ के लिए बचाया गया जंगल गाँव की ढाल बन गया।
      en: The forest kept standing for the tiger became the village’s shield.
  - key: q2
    prompt:
      hi: “निर्व्याघ्रं छिद्यते वनम्” के अनुसार बाघ न रहे तो जंगल का क्या होता है?
      en: According to “nirvyāghraṃ chidyate vanam”, what happens to a forest without tigers?
    options:
      - hi: वह और घना हो जाता है
        en: It grows thicker
      - hi: वह काट दिया जाता है
        en: It gets cut down
      - hi: वह जैसा था वैसा रहता है
        en: It stays the same
      - hi: वह पानी में डूब जाता है
        en: It is flooded
    correctIndex: 1
    explanation:
      hi: छिद्यते यानी काटा जाता है। बाघ के रहते लोग जंगल काटने से हिचकते हैं।
      en: Chidyate means is cut. While the tiger is there, woodcutters keep away.
  - key: q3
    prompt:
      hi: महाभारत में कृष्ण बाघ और वन के उदाहरण से कौरवों और पांडवों के बारे में क्या कहते हैं?
      en: What does Krishna’s example of the tiger and the forest say about the Kauravas and the Pandavas?
    options:
      - hi: बलवान को ही राज करना चाहिए
        en: The stronger should rule
      - hi: दोनों को दूर-दूर रहना चाहिए
        en: They should live apart
      - hi: दोनों को वन में चले जाना चाहिए
        en: Both should go into exile
      - hi: दोनों को एक-दूसरे की ज़रूरत है
        en: They need each other
    correctIndex: 3
    explanation:
      hi: बाघ वन को बचाता है और वन बाघ को। अकेले दोनों असुरक्षित हैं।
      en: The tiger guards the forest and the forest shelters the tiger. Alone, neither is safe.
  - key: q4
    prompt:
      hi: एक गाँव के खेतों से सारे साँप और उल्लू ख़त्म हो गए। आगे क्या होने की सबसे ज़्यादा संभावना है?
      en: All the snakes and owls vanish from a village’s fields. What is most likely to follow?
    options:
      - hi: चूहे बढ़ेंगे और अनाज घटेगा
        en: More rats and less grain
      - hi: चूहे घटेंगे और अनाज बढ़ेगा
        en: Fewer rats and more grain
      - hi: चूहे भी खेत छोड़कर चले जाएँगे
        en: The rats will leave as well
      - hi: खेतों पर कोई असर नहीं होगा
        en: No change in the fields
    correctIndex: 0
    explanation:
      hi: साँप और उल्लू चूहे खाते हैं। एक कड़ी टूटे, तो असर दूर तक जाता है।
      en: Snakes and owls eat rats. Breaking one link affects the rest.
