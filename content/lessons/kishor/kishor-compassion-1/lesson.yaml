topicId: 2
order: 1
title:
  hi: वह हाथ जो फिर नहीं उठा
  en: The hand that stayed down
pictureDescription:
  hi: ऋत्विक सिर झुकाए खड़ा है और मेघना अपनी कॉपी थामे उसकी माफ़ी सुन रही है।
  en: Ritwik stands with his head lowered while Meghna, holding her notebook, hears his apology.
story:
  hi: |-
    ऋत्विक किसी की भी नकल उतार सकता था, और कोलकाता के उस स्कूल में यही उसकी पहचान थी। एक दिन मेघना जवाब देते हुए एक शब्द पर अटक गई। आधी छुट्टी में दोस्तों ने उकसाया, तो ऋत्विक ने हूबहू वैसे ही हकलाकर दिखा दिया। ख़ूब ठहाके लगे। मेघना दरवाज़े पर खड़ी थी।

    वह तो शाम तक भूल गया। तीन हफ़्ते बाद विज्ञान के एक सवाल पर पूरी कक्षा चुप थी, तभी उसकी नज़र मेघना की कॉपी पर पड़ी। सही जवाब वहाँ लिखा था। उसने याद करना चाहा कि मेघना ने आख़िरी बार हाथ कब उठाया था। उसे याद आ गया।

    “माफ़ कर दो,” उसने बरामदे में कहा। “मज़ाक ही तो था।”

    मेघना ने पूरा समय लेकर कहा, “तुम्हारा मज़ाक एक मिनट का था। मुझे वह हर बार मुँह खोलने से पहले सुनाई देता है।”

    अगली बार दोस्तों ने फ़रमाइश की, तो ऋत्विक बोला, “वह घटिया हरकत थी।” उन्होंने उसे उबाऊ कहा। समूह के काम में कोई मेघना का वाक्य बीच में काटता, तो वह कहता, “उसकी बात पूरी नहीं हुई।”

    फ़रवरी में मेघना का हाथ एक बार उठा, आधा-सा। ऋत्विक से वह अब भी बात नहीं करती।
  en: |-
    Ritwik could imitate anybody, and at his school in Kolkata that was what he was known for. One day Meghna got stuck on a word in class. At break his friends egged him on, and he did her stammer perfectly. They howled. Meghna was standing in the doorway.

    By evening he had forgotten it. Three weeks later, when a science question had silenced the whole class, he glanced at Meghna’s notebook. The right answer was written there. He tried to remember when she had last raised her hand. Then he remembered.

    “Sorry,” he said in the corridor. “It was only a joke.”

    Meghna took the time she needed. “Your joke lasted a minute. I hear it every time I open my mouth.”

    When his friends next asked for the imitation, Ritwik said, “That was a rotten thing I did.” They called him boring. In group work, when someone cut into Meghna’s sentence, he said, “She hasn’t finished.”

    In February her hand went up once, halfway. She still does not talk to him.
verse:
  devanagari: |-
    रोहते सायकैर्विद्धं वनं परशुना हतम् ।
    वाचा दुरुक्तं बीभत्सं न संरोहति वाक्क्षतम् ॥
  translit: |-
    rohate sāyakairviddhaṃ vanaṃ paraśunā hatam
    vācā duruktaṃ bībhatsaṃ na saṃrohati vākkṣatam
  wordMeanings:
    - word: रोहते
      hi: भर जाता है, फिर उग आता है
      en: heals, grows back
    - word: सायकैः
      hi: बाणों से
      en: by arrows
    - word: विद्धम्
      hi: बिंधा हुआ
      en: what is pierced
    - word: वनम्
      hi: वन
      en: a forest
    - word: परशुना
      hi: कुल्हाड़ी से
      en: by an axe
    - word: हतम्
      hi: काटा हुआ
      en: cut down
    - word: वाचा
      hi: वाणी से
      en: with speech
    - word: दुरुक्तम्
      hi: कहा गया कटु वचन
      en: what is harshly said
    - word: बीभत्सम्
      hi: घिनौना, भयानक
      en: ugly, dreadful
    - word: न
      hi: नहीं
      en: not
    - word: संरोहति
      hi: भरता है
      en: heals
    - word: वाक्क्षतम्
      hi: वाणी का घाव
      en: a wound made by words
  meaning:
    hi: बाणों का घाव भर जाता है और कुल्हाड़ी से कटा वन फिर उग आता है; पर कटु और घिनौनी बात कहकर वाणी से किया गया घाव नहीं भरता।
    en: An arrow wound heals, and a forest cut by the axe grows back. But the wound made by harsh, ugly words does not close.
  source:
    hi: महाभारत, उद्योगपर्व 34.78 (विदुरनीति)
    en: Mahabharata, Udyoga Parva 34.78 (Vidura Niti)
  edition: Vulgate numbering (Vidura Niti, Venkateshwar Press, 1921); 5.34.75 in the BORI critical edition, which begins संरोहति शरैर्विद्धं
reflection:
  hi: किसी की कही कौन-सी बात तुम्हें आज तक चुभती है? क्या तुम्हारी कोई बात भी किसी को ऐसे याद होगी?
  en: Which remark still stings you? Might someone remember a remark of yours in the same way?
practice:
  hi: आज मुझे ऐसे किसी मज़ाक पर नहीं हँसना है जो किसी को छोटा करे।
  en: Today I will not laugh along with a joke that makes someone small.
homeTask:
  hi: घर में किसी का चिढ़ाने वाला नाम लेना छोड़ो, और उसे बता दो कि अब वह नाम नहीं लिया जाएगा।
  en: Drop one teasing name or joke that you use at home, and tell that person you have dropped it.
questions:
  - key: q1
    prompt:
      hi: हकलाने की नकल उतारे जाने के बाद मेघना जवाब जानते हुए भी हाथ नहीं उठाती। इससे क्या पता चलता है?
      en: Since her stammer was mimicked, Meghna keeps her hand down even when she knows the answer. What does this show?
    options:
      - hi: पढ़ाई में उसकी रुचि नहीं रही
        en: She has lost interest in her studies
      - hi: वह उस मज़ाक को भूल चुकी है
        en: She has forgotten about the joke
      - hi: वह दूसरों को मौका देना चाहती है
        en: She wants to give others a turn
      - hi: मज़ाक की चोट अब तक भरी नहीं
        en: The hurt has still not healed
    correctIndex: 3
    explanation:
      hi: एक मिनट के मज़ाक के बाद उसने हफ़्तों तक कक्षा में हाथ नहीं उठाया।
      en: After a one-minute joke, she did not raise her hand for weeks.
  - key: q2
    prompt:
      hi: विदुर नीति के अनुसार इनमें से क्या फिर ठीक नहीं होता?
      en: According to Vidura, which of these does not heal?
    options:
      - hi: बाण से लगा घाव
        en: A wound from an arrow
      - hi: कुल्हाड़ी से कटा वन
        en: A forest cut by the axe
      - hi: कड़वे बोल का घाव
        en: A wound from words
      - hi: आग से झुलसा खेत
        en: A field scorched by fire
    correctIndex: 2
    explanation:
      hi: “न संरोहति वाक्क्षतम्” यानी वाणी का दिया घाव नहीं भरता।
      en: '“Na saṃrohati vākkṣatam”: a wound made by speech does not close.'
  - key: q3
    prompt:
      hi: “माफ़ कर दो, मज़ाक ही तो था।” इस माफ़ी में क्या कमी है?
      en: “Sorry, it was only a joke.” What is wrong with this apology?
    options:
      - hi: यह दूसरे की चोट को छोटा बताती है
        en: It makes light of the hurt
      - hi: यह लिखकर नहीं दी गई है
        en: It is not given in writing
      - hi: इसके साथ कोई उपहार नहीं है
        en: It does not come with a gift
      - hi: इसमें गलती ज़रूरत से ज़्यादा मानी गई है
        en: It accepts too much blame
    correctIndex: 0
    explanation:
      hi: सच्ची माफ़ी चोट को मानती है, उसे मज़ाक कहकर टालती नहीं।
      en: A real apology admits the harm instead of explaining it away.
  - key: q4
    prompt:
      hi: हकलाने वाला सहपाठी एक शब्द पर अटका है। सबसे अच्छा साथ क्या होगा?
      en: A classmate who stammers is stuck on a word. What helps most?
    options:
      - hi: उसका वाक्य झट से ख़ुद पूरा कर देना
        en: Quickly finishing his sentence
      - hi: आराम से उसकी बात पूरी होने देना
        en: Waiting calmly for him to finish
      - hi: उससे कहना कि लिखकर ही बता दे
        en: Telling him to write it instead
      - hi: बात बदलकर किसी और से पूछ लेना
        en: Turning to ask somebody else
    correctIndex: 1
    explanation:
      hi: उसे पता है कि क्या कहना है। उसे बस समय और सुनने वाला चाहिए।
      en: He knows what he wants to say. He needs only time and a listener.
