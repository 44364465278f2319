topicId: 3
order: 1
title:
  hi: मोड़ से पहले
  en: Before the corner
pictureDescription:
  hi: स्कूल के सामने इमरान ऑटो के पास खड़े अपने अब्बू को दोस्त से मिलवा रहा है।
  en: Outside the school, Imran introduces a friend to his father, who stands by his auto-rickshaw.
story:
  hi: |-
    “अब्बू, यहीं मोड़ पर उतार दीजिए। थोड़ा पैदल चलना अच्छा रहता है।” दिल्ली के नए स्कूल में इमरान के दोस्त कारों से आते थे। अब्बू ने शीशे में उसे एक पल देखा और ऑटो रोक दिया। उसके बाद वे रोज़ बिना कहे वहीं रोकने लगे।

    एक रात रफ़ कॉपी ढूँढ़ते हुए इमरान को सिलाई मशीन के पास एक डायरी मिली। अम्मी की लिखावट थी। फ़ीस के आगे लिखा था, स्टेशन के बाईस रात वाले फेरे। जूतों के आगे, छह सूट की सिलाई। अब्बू का नया चश्मा तीन अलग-अलग महीनों में लिखा गया था और तीनों बार काट दिया गया था।

    उसने अम्मी से कहा, “बड़ा होकर एक-एक रुपया लौटा दूँगा।” अम्मी ने दाँत से धागा तोड़ा। “यह उधार का खाता नहीं है। जा, सो जा।”

    सुबह मोड़ पर ऑटो धीमा हुआ। फाटक पर कबीर खड़ा दिख रहा था। इमरान की हथेलियाँ पसीज गईं। “आगे चलिए, अब्बू।”

    “और तुम्हारा पैदल चलना?”

    फाटक पर दो लड़कों ने मुड़कर देखा। एक मुँह दबाकर हँसा भी। इमरान के कान गरम हो गए, पर उसने कहा, “कबीर, ये मेरे अब्बू हैं।” अब्बू ने कमीज़ से हाथ पोंछा और आगे बढ़ा दिया।
  en: |-
    “Drop me at the corner, Abbu. A little walking is good for me.” At Imran’s new school in Delhi, his friends arrived in cars. His father glanced at him in the mirror and stopped the auto-rickshaw. After that he stopped there every day, without being asked.

    One night, hunting for rough paper, Imran found a notebook near the sewing machine. It was in Ammi’s handwriting. Beside school fees she had put twenty-two night trips to the station. Beside shoes, six suits stitched. New glasses for Abbu appeared in three different months, crossed out each time.

    “I’ll pay back every rupee when I grow up,” he told her. Ammi bit off her thread. “It isn’t a loan book. Go to sleep.”

    Next morning the auto slowed at the corner. Imran could see Kabir at the gate. His palms were damp. “Keep going, Abbu.”

    “What about your walking?”

    At the gate, two boys turned to look. One smirked. Imran’s ears burned, but he said, “Kabir, this is my father.” Abbu wiped his hand on his shirt and held it out.
verse:
  devanagari: |-
    यं मातापितरौ क्लेशं सहेते सम्भवे नृणाम् ।
    न तस्य निष्कृतिः शक्या कर्तुं वर्षशतैरपि ॥
  translit: |-
    yaṃ mātāpitarau kleśaṃ sahete sambhave nṛṇām
    na tasya niṣkṛtiḥ śakyā kartuṃ varṣaśatairapi
  wordMeanings:
    - word: यम्
      hi: जिस
      en: which
    - word: मातापितरौ
      hi: माता और पिता
      en: mother and father
    - word: क्लेशम्
      hi: कष्ट को
      en: hardship
    - word: सहेते
      hi: दोनों सहते हैं
      en: both endure
    - word: सम्भवे
      hi: जन्म (और पालन) में
      en: in the birth (and raising)
    - word: नृणाम्
      hi: मनुष्यों के, संतान के
      en: of human beings, of their children
    - word: न
      hi: नहीं
      en: not
    - word: तस्य
      hi: उसकी
      en: of that
    - word: निष्कृतिः
      hi: भरपाई
      en: repayment
    - word: शक्या
      hi: संभव है
      en: is possible
    - word: कर्तुम्
      hi: करना
      en: to make
    - word: वर्षशतैः
      hi: सैकड़ों वर्षों में
      en: in hundreds of years
    - word: अपि
      hi: भी
      en: even
  meaning:
    hi: संतान को जन्म देने और पालने में माता-पिता जो कष्ट सहते हैं, उसकी भरपाई सैकड़ों वर्षों में भी नहीं की जा सकती।
    en: The hardship a mother and father bear in bringing children into the world and raising them cannot be repaid even in hundreds of years.
  source:
    hi: मनुस्मृति 2.227
    en: Manusmriti 2.227
  edition: Kashi Sanskrit Series 114 (1935), with Kulluka's commentary; adhyaya.verse
reflection:
  hi: तुम्हें पालने वाले तुम्हारे लिए ऐसा क्या करते हैं जिसका वे कभी ज़िक्र नहीं करते?
  en: What do the people who are raising you do for you that they never mention?
practice:
  hi: आज मुझे घर के किसी बड़े को उनकी एक अनदेखी मेहनत के लिए धन्यवाद कहना है।
  en: Today I will thank someone who is raising me for one effort I usually overlook.
homeTask:
  hi: माता-पिता या अभिभावक से उनके दिन का सबसे थकाने वाला काम पूछो, और घर का एक काम अपने ज़िम्मे लो।
  en: Ask a parent or guardian about the most tiring part of their day, and take over one chore.
questions:
  - key: q1
    prompt:
      hi: घर के हिसाब में इमरान देखता है कि उसकी फ़ीस भरी गई, पर पिता का चश्मा तीन बार टला। इससे क्या समझ आता है?
      en: The family’s account book shows Imran’s fees paid and his father’s new glasses put off three times. What does it tell him?
    options:
      - hi: माता-पिता उससे पैसे वापस चाहते हैं
        en: That his parents expected repayment
      - hi: परिवार कार के लिए पैसे जोड़ रहा है
        en: That they were saving up for a car
      - hi: माता-पिता उसके लिए कितना सहते हैं
        en: What his parents gave up for him
      - hi: उसे जल्दी ही स्कूल छोड़ना पड़ेगा
        en: That he would have to leave school
    correctIndex: 2
    explanation:
      hi: उसकी फ़ीस रात के फेरों, सिलाई और टाली गई ज़रूरतों से भरी जा रही थी।
      en: His fees came from night trips, stitching and needs that were put off.
  - key: q2
    prompt:
      hi: “न तस्य निष्कृतिः शक्या” माता-पिता के कष्ट के बारे में क्या कहता है?
      en: What does “na tasya niṣkṛtiḥ śakyā” say about the hardship parents bear?
    options:
      - hi: उसे धन देकर चुकाना चाहिए
        en: It must be repaid in money
      - hi: वह समय के साथ भुला दिया जाता है
        en: It is forgotten in time
      - hi: उसकी चर्चा नहीं करनी चाहिए
        en: It should not be spoken of
      - hi: उसका बदला चुकाया नहीं जा सकता
        en: It can never be repaid
    correctIndex: 3
    explanation:
      hi: निष्कृति यानी बदला चुकाना, जो सैकड़ों वर्षों में भी संभव नहीं।
      en: Niṣkṛti is repayment, and hundreds of years would not be enough for it.
  - key: q3
    prompt:
      hi: “यं मातापितरौ क्लेशं सहेते” में “क्लेश” का क्या अर्थ है?
      en: In “yaṃ mātāpitarau kleśaṃ sahete”, what does “kleśa” mean?
    options:
      - hi: गर्व
        en: Pride
      - hi: कष्ट
        en: Hardship
      - hi: उपदेश
        en: Advice
      - hi: धन
        en: Wealth
    correctIndex: 1
    explanation:
      hi: यह वह कष्ट है जो माता-पिता संतान को जन्म देने और पालने में सहते हैं।
      en: It is the hardship that parents endure in bearing and raising a child.
  - key: q4
    prompt:
      hi: तुम्हारी माँ काम के कपड़ों में ही स्कूल आई हैं और दोस्त देख रहे हैं। आदर किसमें है?
      en: Your mother comes to school in her work clothes, and your friends are watching. What shows respect?
    options:
      - hi: उन्हें दोस्तों से मिलवाने में
        en: Introducing her to them
      - hi: उनसे बाहर रुकने को कहने में
        en: Asking her to wait outside
      - hi: उनके कपड़ों के लिए माफ़ी माँगने में
        en: Apologising for her clothes
      - hi: दूर रहकर घर पर धन्यवाद कहने में
        en: Thanking her later, in private
    correctIndex: 0
    explanation:
      hi: आदर वही है जो दूसरों के सामने भी बना रहे।
      en: Respect counts most when other people are looking.
