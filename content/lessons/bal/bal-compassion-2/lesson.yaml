topicId: 2
order: 2
title:
  hi: मोटी किताबें, दो बातें
  en: Thick books, two lessons
pictureDescription:
  hi: हेतल घुटनों के बल बैठकर जिग्नेश को थेपले दे रही है, जिसका डिब्बा गिर गया है।
  en: Hetal kneels to offer her theplas to Jignesh, whose lunch box has spilled.
story:
  hi: |-
    “बा, इतनी मोटी किताबें! ये तो मैं बूढ़ी होने तक भी नहीं पढ़ पाऊँगी।” राजकोट वाले घर में हेतल दादी के पुराण गिन रही थी। पूरे अठारह थे। बा बोलीं, “सार अभी सुन ले। किसी का भला करना पुण्य है, किसी को सताना पाप।” “बस? यह तो आसान है!”

    अगले दिन बरामदे में जिग्नेश फिसला। डिब्बा खुला और सारा पोहा फ़र्श पर! सब हँस पड़े। हेतल की भी हँसी छूटी, पर फिर उसने देखा कि जिग्नेश आँसू रोक रहा है।

    उसके पास तीन थेपले थे और भूख ज़ोर की थी। वह हँसती सहेलियों को छोड़कर उसके पास जा बैठी। “डेढ़ तेरे, डेढ़ मेरे।”

    घर पहुँचते ही वह बोली, “बा, कुछ खाने को दो। और तुम्हारी दो बातें छोटी तो हैं, आसान नहीं हैं।”
  en: |-
    “Such thick books, Ba! I’ll be old before I finish them.” At home in Rajkot, Hetal counted her grandmother’s Puranas. There were eighteen. “Here is what they say,” said Ba. “Helping others is good. Hurting others is wrong.” “That’s all? Easy!”

    Next day, Jignesh slipped in the corridor, and his poha flew all over the floor. Everyone laughed. So did Hetal, until she saw him holding back tears.

    She had three theplas, and she was very hungry. She left her laughing friends and knelt beside him. “One and a half each.”

    “Ba, I need something to eat,” she said when she got home. “And your two lessons may be short, but they aren’t easy.”
verse:
  devanagari: |-
    अष्टादशपुराणेषु व्यासस्य वचनद्वयम् ।
    परोपकारः पुण्याय पापाय परपीडनम् ॥
  translit: |-
    aṣṭādaśapurāṇeṣu vyāsasya vacanadvayam
    paropakāraḥ puṇyāya pāpāya parapīḍanam
  wordMeanings:
    - word: अष्टादश-पुराणेषु
      hi: अठारह पुराणों में
      en: in the eighteen Puranas
    - word: व्यासस्य
      hi: व्यास जी की
      en: of the sage Vyasa
    - word: वचनद्वयम्
      hi: दो बातें
      en: two sayings
    - word: परोपकारः
      hi: दूसरों की भलाई करना
      en: helping others
    - word: पुण्याय
      hi: पुण्य के लिए (होता है)
      en: leads to goodness
    - word: पापाय
      hi: पाप के लिए (होता है)
      en: leads to wrong
    - word: परपीडनम्
      hi: दूसरों को सताना
      en: hurting others
  meaning:
    hi: 'अठारह पुराणों में व्यास जी की दो ही मुख्य बातें हैं: दूसरों की भलाई करना पुण्य है और दूसरों को सताना पाप।'
    en: 'In all eighteen Puranas, Vyasa has just two things to say: helping others is good, and hurting others is wrong.'
  source:
    hi: पारंपरिक सुभाषित (महासुभाषितसंग्रह 3587)
    en: Traditional subhashita (Mahasubhashitasangraha 3587)
  edition: Mahasubhashitasangraha, GRETIL e-text numbering
practice:
  hi: आज मुझे बिना कहे किसी एक की मदद करनी है।
  en: Today I will help one person without being asked.
homeTask:
  hi: अपनी पसंद की कोई चीज़ किसी के साथ बाँटो।
  en: Share something you like with someone else.
questions:
  - key: q1
    prompt:
      hi: जिग्नेश का खाना गिर गया और वह भूखा है। हेतल के पास तीन थेपले हैं। सबसे अच्छी मदद क्या होगी?
      en: Jignesh has spilled his lunch and is hungry. Hetal has three theplas. What would help him most?
    options:
      - hi: हँसने वालों को डाँटना
        en: Scolding those who laughed
      - hi: उसे सँभलकर चलने की सीख देना
        en: Telling him to be more careful
      - hi: उसके साथ थेपले बाँटना
        en: Sharing her theplas with him
      - hi: उससे छिपकर खाना खा लेना
        en: Eating where he cannot see
    correctIndex: 2
    explanation:
      hi: भूखे साथी को सीख की नहीं, खाने की ज़रूरत है। बाँटकर खाना परोपकार है।
      en: A hungry classmate needs food more than advice. Sharing it is a good deed.
  - key: q2
    prompt:
      hi: '“अष्टादशपुराणेषु”: व्यास जी के पुराण कितने हैं?'
      en: '“Aṣṭādaśa-purāṇeṣu”: how many Puranas are credited to Vyasa?'
    options:
      - hi: आठ
        en: Eight
      - hi: अठारह
        en: Eighteen
      - hi: बारह
        en: Twelve
      - hi: अट्ठाईस
        en: Twenty-eight
    correctIndex: 1
    explanation:
      hi: अष्टादश यानी अठारह। उनका सार दो बातों में बताया गया है।
      en: Aṣṭādaśa is eighteen. They are summed up in just two lessons.
  - key: q3
    prompt:
      hi: “पापाय परपीडनम्” में किसे पाप कहा गया है?
      en: What does “pāpāya parapīḍanam” call wrong?
    options:
      - hi: दूसरों को सताना
        en: Hurting others
      - hi: दूसरों से माँगना
        en: Asking others for help
      - hi: दूसरों से हारना
        en: Losing to others
      - hi: दूसरों से पूछना
        en: Questioning others
    correctIndex: 0
    explanation:
      hi: पर यानी दूसरा और पीडन यानी दुख देना।
      en: Para means another, and pīḍana means causing pain.
  - key: q4
    prompt:
      hi: दौड़ में एक बच्चा गिर गया और लोग हँस रहे हैं। परोपकार क्या होगा?
      en: A child falls in a race and people laugh. What would be a good deed?
    options:
      - hi: मुँह छिपाकर धीरे से हँसना
        en: Laughing behind your hand
      - hi: दूसरों को बुलाकर दिखाना
        en: Calling others over to look
      - hi: उसे उसकी गलती समझाना
        en: Explaining what he did wrong
      - hi: हाल पूछकर उठने में मदद करना
        en: Checking on him and helping him up
    correctIndex: 3
    explanation:
      hi: उस पल उसे सहारे की ज़रूरत है, सीख या हँसी की नहीं।
      en: At that moment he needs support, not advice or laughter.
