topicId: 6
order: 3
title:
  hi: आधा स्क्रीनशॉट
  en: Half a screenshot
pictureDescription:
  hi: गुस्से में भरी हरलीन ने फ़ोन मेज़ पर रख दिया है और घड़ी देख रही है।
  en: Furious, Harleen has put her phone down on the table and is watching the clock.
story:
  hi: |-
    स्क्रीनशॉट शाम छह बजे आया। ऊपर सिमरन का नाम था और नीचे लिखा था, “हरलीन को नाटक में सिर्फ़ इसलिए लिया कि उसकी मम्मी टीचर हैं।”

    सिमरन! चंडीगढ़ आने के पहले दिन से उसकी सबसे पक्की सहेली। कक्षा के ग्रुप में संदेश बरसने लगे। “जवाब दे, हरलीन!” “मैं होती, तो छोड़ती नहीं।”

    हरलीन की उँगलियाँ काँप रही थीं। उसे सिमरन के घर की एक ऐसी बात पता थी जो और कोई नहीं जानता था। उसने वह पूरी लिख डाली। अब बस भेजना था।

    ग्रुप में छब्बीस लोग उसके जवाब की राह देख रहे थे, जैसे तमाशा शुरू होने वाला हो। यही बात उसे खटकी। उसने घड़ी देखी। “सात बजे भी मन हुआ, तो भेज दूँगी।” फ़ोन मेज़ पर रखकर वह कमरे में चक्कर काटती रही। किसी ने लिखा, “डर गई।”

    सात बजे गुस्सा बाकी था, पर एक सवाल के लिए जगह बन गई थी। उसने सिमरन को फ़ोन किया। “यह तूने लिखा है?”

    “हाँ। पूरा पढ़ेगी?”

    पूरा संदेश यों था, “जो कहते हैं कि हरलीन को नाटक में सिर्फ़ इसलिए लिया कि उसकी मम्मी टीचर हैं, वे पहले उसका अभिनय देख लें।”

    हरलीन ने अपना लिखा एक-एक अक्षर करके मिटाया। मिटाने में बहुत देर लगी।
  en: |-
    The screenshot arrived at six. It had Simran’s name on top, and below it the words, “Harleen only got the part because her mother is a teacher.”

    Simran! Her best friend since her first day in Chandigarh. The class group lit up. “Answer her, Harleen!” “I’d never let that go.”

    Harleen’s fingers shook. She knew something about Simran’s family that nobody else knew. She typed out all of it. There was only the button left to press.

    Twenty-six people were online, waiting like a crowd before a show. That bothered her. She looked at the clock. “If I still want to at seven, I’ll send it.” She put the phone on the table and paced the room. Someone wrote, “Scared.”

    At seven she was still angry, but there was room beside the anger for a question. She rang Simran. “Did you write this?”

    “Yes. Want to read the rest?”

    The whole message said, “Anyone who thinks Harleen only got the part because her mother is a teacher should come and watch her act.”

    Harleen deleted her reply one letter at a time. It took a very long while.
verse:
  devanagari: |-
    सहसा विदधीत न क्रियामविवेकः परमापदां पदम् ।
    वृणते हि विमृश्यकारिणं गुणलुब्धाः स्वयमेव सम्पदः ॥
  translit: |-
    sahasā vidadhīta na kriyāmavivekaḥ paramāpadāṃ padam
    vṛṇate hi vimṛśyakāriṇaṃ guṇalubdhāḥ svayameva sampadaḥ
  wordMeanings:
    - word: सहसा
      hi: अचानक, बिना सोचे
      en: on impulse
    - word: विदधीत
      hi: करना चाहिए
      en: one should do
    - word: न
      hi: नहीं
      en: not
    - word: क्रियाम्
      hi: कोई काम
      en: an action
    - word: अविवेकः
      hi: विवेक का अभाव
      en: lack of judgement
    - word: परम्
      hi: सबसे बड़ा
      en: the chief
    - word: आपदाम्
      hi: विपत्तियों का
      en: of troubles
    - word: पदम्
      hi: स्थान, कारण
      en: seat, source
    - word: वृणते
      hi: चुन लेती हैं
      en: choose
    - word: हि
      hi: क्योंकि
      en: for
    - word: विमृश्यकारिणम्
      hi: सोच-विचारकर काम करने वाले को
      en: one who thinks before acting
    - word: गुणलुब्धाः
      hi: गुणों पर रीझने वाली
      en: drawn to good qualities
    - word: स्वयम्
      hi: अपने आप
      en: of their own accord
    - word: एव
      hi: ही
      en: indeed
    - word: सम्पदः
      hi: सम्पत्तियाँ
      en: riches and successes
  meaning:
    hi: कोई काम आवेश में, बिना सोचे नहीं करना चाहिए; अविवेक विपत्तियों का सबसे बड़ा कारण है। जो सोच-विचारकर काम करता है, उसे गुणों पर रीझने वाली सम्पत्तियाँ स्वयं ही चुन लेती हैं।
    en: 'Do nothing on impulse: lack of judgement is the chief source of trouble. Good fortune is drawn to good qualities, and of its own accord it chooses the one who thinks before acting.'
  source:
    hi: भारवि, किरातार्जुनीय 2.30
    en: Bharavi, Kiratarjuniya 2.30
  edition: Standard canto.verse numbering
reflection:
  hi: अगर स्क्रीनशॉट पूरा और सच्चा होता, तो क्या हरलीन का वह जवाब भेजना ठीक होता? क्यों?
  en: If the screenshot had been complete and true, would Harleen have been right to send her reply? Why?
practice:
  hi: आज गुस्सा आए, तो जवाब देने से पहले मुझे दस मिनट रुकना है और एक सवाल पूछना है।
  en: If I get angry today, I will wait ten minutes and ask one question before I reply.
homeTask:
  hi: घरवालों के साथ गुस्से में रुकने का एक इशारा तय करो, और अगली बहस में उसे अपनाओ।
  en: Agree on a pause signal with your family, and use it in the next disagreement.
questions:
  - key: q1
    prompt:
      hi: अधूरा स्क्रीनशॉट देखकर हरलीन भड़की। रुककर पूछा, तो पूरा संदेश उसके बचाव में निकला। इससे क्या सीख मिलती है?
      en: A cropped screenshot enraged Harleen. She waited, asked, and found that the full message defended her. What does this teach?
    options:
      - hi: जवाब देने से पहले बात जाँच लो
        en: Check before you react
      - hi: स्क्रीनशॉट हमेशा पूरी बात बताता है
        en: A screenshot tells the whole story
      - hi: तुरंत दिया जवाब सबसे अच्छा होता है
        en: The quickest reply is the best
      - hi: दोस्तों से कभी सवाल मत करो
        en: Never question your friends
    correctIndex: 0
    explanation:
      hi: आगे-पीछे के शब्द काट देने से बात का अर्थ उलट गया था।
      en: Cropping the words on either side had reversed the meaning.
  - key: q2
    prompt:
      hi: भारवि के “सहसा विदधीत न क्रियाम्” का क्या अर्थ है?
      en: What does Bharavi’s “sahasā vidadhīta na kriyām” mean?
    options:
      - hi: अकेले कोई काम न करो
        en: Do nothing on your own
      - hi: कोई काम अधूरा न छोड़ो
        en: Leave nothing unfinished
      - hi: आवेश में कोई काम न करो
        en: Do nothing on impulse
      - hi: कोई काम कल पर न टालो
        en: Put nothing off till later
    correctIndex: 2
    explanation:
      hi: सहसा यानी बिना सोचे, अचानक।
      en: Sahasā means suddenly, without thinking.
  - key: q3
    prompt:
      hi: भारवि के अनुसार समृद्धि “विमृश्यकारी” को ख़ुद चुनती है। वह कौन है?
      en: Bharavi says that good fortune chooses the “vimṛśyakārī”. Who is that?
    options:
      - hi: जो सबसे पहले काम करे
        en: One who acts before others
      - hi: जो केवल सोचता ही रहे
        en: One who thinks and never acts
      - hi: जो दूसरों से काम कराए
        en: One who makes others act
      - hi: जो सोचकर काम करे
        en: One who thinks, then acts
    correctIndex: 3
    explanation:
      hi: विमृश्य यानी विचार करके, और कारी यानी करने वाला।
      en: Vimṛśya means having reflected, and kārī is one who acts.
  - key: q4
    prompt:
      hi: संदेश आया, “इनाम जीता है! दो मिनट में ओटीपी भेजो।” समझदारी क्या है?
      en: A message says, “You’ve won a prize! Send your OTP within two minutes.” What is wise?
    options:
      - hi: समय निकलने से पहले ओटीपी भेजना
        en: Send it before the time runs out
      - hi: कुछ न भेजना और किसी बड़े को दिखाना
        en: Send nothing and show an adult
      - hi: इनाम की फ़ोटो देखकर ओटीपी भेजना
        en: Send it after seeing the prize
      - hi: दोस्त से कहना कि पहले वह आज़माए
        en: Ask a friend to try it out first
    correctIndex: 1
    explanation:
      hi: ठग जल्दी इसीलिए मचाते हैं कि तुम सोच न सको। ऐसे संदेश पर ओटीपी कभी मत दो।
      en: Cheats rush you so that you cannot think. Never give an OTP in reply to such a message.
