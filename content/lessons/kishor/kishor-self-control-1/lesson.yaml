topicId: 6
order: 1
title:
  hi: पाँच मिनट
  en: Five minutes
pictureDescription:
  hi: फ़ोन रसोई में छोड़कर सना घड़ी लगाए किताब पढ़ रही है, और पास में नानी बैठी हैं।
  en: With her phone left in the kitchen, Sana reads beside an alarm clock while her grandmother looks on.
story:
  hi: |-
    सना चालीस मिनट से इतिहास का एक ही पन्ना खोले बैठी थी। नानी ने मटर छीलते हुए कहा, “ग्यारह।”

    “क्या ग्यारह?”

    “इतनी बार फ़ोन उठाया। बजा दो ही बार था।”

    सना ने ऐलान किया कि अब दो घंटे फ़ोन को हाथ नहीं लगाएगी। चार मिनट बाद वह एक बिल्ली का वीडियो देख रही थी। वह रुआँसी हो गई। “मेरा दिमाग ही ख़राब है, नानी।”

    “सबका ऐसा ही है। मेरा तो नमाज़ में भी हैदराबाद के सारे बाज़ार घूम आता है। मैं पकड़कर वापस ले आती हूँ। साठ साल से ला रही हूँ।”

    अगले दिन सना ने फ़ोन रसोई में रखा और घड़ी में सिर्फ़ पाँच मिनट लगाए। हाथ दो बार ख़ाली जगह टटोलकर लौटा। पाँच मिनट सध गए, तो आठ किए, फिर बारह। सहेलियों ने शिकायत की कि वह देर से जवाब देती है। एक मज़ाक उसके बिना ही पुराना हो गया। तीसरे हफ़्ते एक पूरी शाम फिर फ़ोन में बह गई। अगले दिन वह दोबारा बारह से चली।

    महीने के आख़िर में तीस मिनट की घंटी बजी। मन उस दिन भी कई बार रसोई तक गया था, पर सना नहीं गई थी।

    “बज गई,” नानी ने कहा।

    “हाँ, बस यह पन्ना पूरा कर लूँ।”
  en: |-
    Sana had been on the same page of history for forty minutes when her grandmother, shelling peas, said, “Eleven.”

    “Eleven what?”

    “Times you’ve picked up that phone. It only buzzed twice.”

    Sana announced that she would not touch it for two hours. Four minutes later she was watching a cat video. She nearly cried. “Something’s wrong with my brain, Nani.”

    “Everyone’s is like that. Mine tours all the markets of Hyderabad during prayers. I fetch it back. I’ve been fetching it for sixty years.”

    Next day Sana left the phone in the kitchen and set the clock for just five minutes. Twice her hand patted the empty space. When five became easy she tried eight, then twelve. Friends complained about her slow replies. A whole joke grew old without her. In the third week she lost an entire evening to the screen, and started again from twelve.

    At the end of the month, the alarm rang for thirty. Her mind had gone to the kitchen several times, but Sana hadn’t.

    “That’s your bell,” said Nani.

    “I know. Let me finish this page.”
verse:
  devanagari: |-
    असंशयं महाबाहो मनो दुर्निग्रहं चलम् ।
    अभ्यासेन तु कौन्तेय वैराग्येण च गृह्यते ॥
  translit: |-
    asaṃśayaṃ mahābāho mano durnigrahaṃ calam
    abhyāsena tu kaunteya vairāgyeṇa ca gṛhyate
  wordMeanings:
    - word: असंशयम्
      hi: निस्सन्देह
      en: without doubt
    - word: महाबाहो
      hi: हे महाबाहु (अर्जुन)
      en: O mighty-armed one (Arjuna)
    - word: मनः
      hi: मन
      en: the mind
    - word: दुर्निग्रहम्
      hi: कठिनाई से वश में आने वाला
      en: hard to control
    - word: चलम्
      hi: चंचल
      en: restless
    - word: अभ्यासेन
      hi: अभ्यास से
      en: by practice
    - word: तु
      hi: परन्तु
      en: but
    - word: कौन्तेय
      hi: हे कुन्तीपुत्र
      en: O son of Kunti
    - word: वैराग्येण
      hi: वैराग्य (लगाव छोड़ने) से
      en: by detachment
    - word: च
      hi: और
      en: and
    - word: गृह्यते
      hi: वश में किया जाता है
      en: it is brought under control
  meaning:
    hi: 'श्रीकृष्ण कहते हैं: हे अर्जुन, इसमें सन्देह नहीं कि मन चंचल है और कठिनाई से वश में आता है; परन्तु अभ्यास और वैराग्य से उसे वश में किया जा सकता है।'
    en: 'Krishna says: No doubt, Arjuna, the mind is restless and hard to control. But by practice and by detachment it can be brought under control.'
  source:
    hi: भगवद्गीता 6.35
    en: Bhagavad Gita 6.35
  edition: Standard text of 700 verses, as in the BORI critical edition
reflection:
  hi: 'बिना बजे फ़ोन उठाने से ठीक पहले तुम्हारे मन में क्या होता है: ऊब, मुश्किल काम या कुछ छूट जाने का डर?'
  en: 'Just before you reach for a silent phone, what do you feel: boredom, a hard task, or fear of missing out?'
practice:
  hi: आज मुझे हर स्क्रीन से दूर बैठकर दस मिनट पढ़ना है, और मन भटके तो उसे लौटा लाना है।
  en: Today I will read for ten minutes away from every screen, and bring my mind back when it wanders.
homeTask:
  hi: फ़ोन दूसरे कमरे में रखो, टीवी बंद करो और घड़ी लगाकर दस मिनट पढ़ो।
  en: Put the phone in another room, switch off the TV, and read for ten timed minutes.
questions:
  - key: q1
    prompt:
      hi: सना एक पन्ना भी बिना फ़ोन उठाए नहीं पढ़ पाती। कौन-सा उपाय सबसे ज़्यादा काम आएगा?
      en: Sana cannot read one page without reaching for her phone. What is most likely to work?
    options:
      - hi: पहले ही दिन दो घंटे का प्रण लेना
        en: A two-hour vow on the very first day
      - hi: फ़ोन को किताब के पास उलटा रखना
        en: Phone face down beside the book
      - hi: हर पन्ने के बाद एक वीडियो देखना
        en: A short video after every page
      - hi: फ़ोन दूर रखकर धीरे-धीरे बढ़ना
        en: Phone away, and building up slowly
    correctIndex: 3
    explanation:
      hi: लालच से दूरी और पाँच मिनट से शुरू किया अभ्यास, दोनों मिलकर ध्यान बढ़ाते हैं।
      en: Distance from the temptation, and practice that starts at five minutes, build attention.
  - key: q2
    prompt:
      hi: गीता के अनुसार चंचल मन किन दो उपायों से वश में आता है?
      en: According to the Gita, which two things bring the restless mind under control?
    options:
      - hi: डर और दंड
        en: Fear and punishment
      - hi: अभ्यास और वैराग्य
        en: Practice and detachment
      - hi: इनाम और प्रशंसा
        en: Rewards and compliments
      - hi: नींद और मनोरंजन
        en: Sleep and entertainment
    correctIndex: 1
    explanation:
      hi: अभ्यास यानी बार-बार कोशिश, और वैराग्य यानी खींचने वाली चीज़ से लगाव घटाना।
      en: Practice is trying again and again. Detachment is loosening the hold of what pulls you.
  - key: q3
    prompt:
      hi: “असंशयं महाबाहो मनो दुर्निग्रहं चलम्” कहकर कृष्ण क्या मानते हैं?
      en: What does Krishna admit with “asaṃśayaṃ mahābāho mano durnigrahaṃ calam”?
    options:
      - hi: मन को साधना सचमुच कठिन है
        en: The mind really is hard to control
      - hi: मन को साधना असंभव है
        en: The mind can never be controlled
      - hi: केवल कमज़ोर लोगों का मन भटकता है
        en: Only weak people’s minds wander
      - hi: मन उम्र के साथ ख़ुद सध जाता है
        en: The mind settles by itself with age
    correctIndex: 0
    explanation:
      hi: कृष्ण कठिनाई को मानते हैं, फिर बताते हैं कि उपाय भी है।
      en: Krishna grants the difficulty, then says that there is a way.
  - key: q4
    prompt:
      hi: छह दिन ध्यान से पढ़ने के बाद सातवीं शाम वीडियो में निकल गई। अब क्या करना ठीक है?
      en: After six days of focused study, you lose an evening to videos. What now?
    options:
      - hi: सज़ा में पूरी रात जागकर पढ़ना
        en: Study all night as a punishment
      - hi: नए महीने तक योजना टाल देना
        en: Put the plan off till next month
      - hi: अगले दिन फिर अभ्यास पर लौटना
        en: Return to the routine next day
      - hi: मान लेना कि योजना बेकार थी
        en: Decide that the plan was useless
    correctIndex: 2
    explanation:
      hi: एक चूक छह दिनों को नहीं मिटाती। लौट आना ही अभ्यास है।
      en: One slip does not erase six days. Coming back is the practice.
