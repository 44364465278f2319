- key: b01
  topicId: 1
  prompt:
    hi: “हम राज्य में जीते थे,” एक छात्र साक्षात्कार में कहता है। वह स्कूल की उस टीम में नहीं था, पर चाहता है कि ऐसा लगे। यह क्या है?
    en: “We won the state title,” a student tells an interviewer, hoping to seem part of a school team he was never in. What is this?
  options:
    - hi: सच्चे शब्दों से झूठी धारणा बनाना
      en: Using true words to mislead
    - hi: याददाश्त की मामूली चूक
      en: An innocent slip of memory
    - hi: अपने बारे में विनम्रता
      en: Modesty about his own role
    - hi: विषय से हटकर दिया सच्चा जवाब
      en: An honest but irrelevant answer
  correctIndex: 0
  explanation:
    hi: सच्चाई शब्दों से ही नहीं, उस धारणा से भी नापी जाती है जो हम जान-बूझकर बनाते हैं।
    en: Honesty is measured by the impression we set out to create, as well as by our words.
- key: b02
  topicId: 1
  prompt:
    hi: ऋग्वेद वाणी को छानने को कहता है और मारीच अप्रिय सच कहने को। दोनों पर एक साथ कौन चलता है?
    en: The Rigveda says to sift your words; Maricha values unwelcome truth. Who follows both?
  options:
    - hi: जो ज़रूरी आलोचना बिना अपमान के करे
      en: One who criticises honestly, without insult
    - hi: जो मन में आई हर बात कह डाले
      en: One who says whatever comes to mind
    - hi: जो हमेशा सिर्फ़ अच्छी लगने वाली बात ही कहे
      en: One who says only what will please
    - hi: जो आलोचना पीठ पीछे ही करे
      en: One who criticises only behind people’s backs
  correctIndex: 0
  explanation:
    hi: छानने से कड़वाहट हटती है, ज़रूरी सच नहीं।
    en: Sifting removes the spite and keeps the necessary truth.
- key: b03
  topicId: 2
  prompt:
    hi: योगसूत्र बुरा करने वालों के प्रति “उपेक्षा” सिखाता है। किसी को सताया जाता देखकर इसका सही रूप क्या होगा?
    en: The Yoga Sutra teaches “upekṣā” towards wrongdoers. If you see bullying, what does it rightly look like?
  options:
    - hi: देखकर भी आगे बढ़ जाना
      en: Walking past as if you had not seen
    - hi: बिना नफ़रत के उसे रुकवाना
      en: Getting it stopped without hatred
    - hi: सताने वाले को उसी तरह सताना
      en: Bullying the bully in return
    - hi: दोनों पक्षों को बराबर दोषी कहना
      en: Calling both sides equally guilty
  correctIndex: 1
  explanation:
    hi: उपेक्षा मन को द्वेष से बचाती है। वही सूत्र दुखी के लिए करुणा भी माँगता है, इसलिए मदद करनी है।
    en: Upeksha keeps the mind free of hatred. The same sutra asks for compassion for the sufferer, so you still help.
- key: b04
  topicId: 2
  prompt:
    hi: सीता पहरेदारों को बचाती हैं और रन्तिदेव अपना पानी दे देते हैं। दोनों की करुणा में क्या समान है?
    en: Sita spares her guards, and Rantideva gives away his water. What does their compassion have in common?
  options:
    - hi: वह सिर्फ़ अपने संबंधियों के लिए थी
      en: It was kept for their own relatives
    - hi: वह किसी वरदान के बदले में थी
      en: It was given in return for a boon
    - hi: वह गुरु के आदेश से आई थी
      en: It was ordered by a teacher
    - hi: वह ख़ुद कष्ट सहने के बाद भी बनी रही
      en: It survived their own suffering
  correctIndex: 3
  explanation:
    hi: सीता बंदी रही थीं और रन्तिदेव प्यासे थे। अपने दुख ने उन्हें कठोर नहीं बनाया।
    en: Sita had been a captive and Rantideva was parched. Their own pain did not harden them.
- key: b05
  topicId: 3
  prompt:
    hi: माता-पिता विज्ञान दिलाना चाहते हैं और तुम इतिहास पढ़ना चाहते हो। आदर के साथ असहमति कैसी होगी?
    en: Your parents want you to take science, and you want history. What is respectful disagreement?
  options:
    - hi: हाँ कहकर चुपके से फ़ॉर्म बदल देना
      en: Agreeing, then secretly changing the form
    - hi: उनके मानने तक बोलचाल बंद रखना
      en: Not speaking until they give in
    - hi: उनकी चिंता सुनकर अपने कारण रखना
      en: Hearing their worries and giving your reasons
    - hi: विज्ञान लेकर जान-बूझकर न पढ़ना
      en: Taking science and failing on purpose
  correctIndex: 2
  explanation:
    hi: आदर में सुनना और सच बोलना, दोनों आते हैं। छल और दबाव में दोनों खो जाते हैं।
    en: Respect includes both listening and being honest. Trickery and pressure lose both.
- key: b06
  topicId: 3
  prompt:
    hi: “हमारे अच्छे आचरण ही अपनाना, बाकी नहीं।” ऐसा कहने वाले आचार्य में कौन-सा गुण दिखता है?
    en: “Follow only what is good in our conduct.” Which quality does a teacher show by saying this?
  options:
    - hi: शिष्य के भविष्य से उदासीनता
      en: Indifference to his student
    - hi: अपने विषय का अधूरा ज्ञान
      en: A weak grasp of his subject
    - hi: अपनी भूल की संभावना मानना
      en: Admitting that he can err
    - hi: अपनी प्रशंसा सुनने की चाह
      en: A wish to be praised
  correctIndex: 2
  explanation:
    hi: तैत्तिरीय उपनिषद् के आचार्य सही आचरण को अपने पद से ऊपर रखते हैं।
    en: The teacher of the Taittiriya Upanishad puts right conduct above his own authority.
- key: b07
  topicId: 4
  prompt:
    hi: वाग्भट नीरोग रहने की बातों में भोजन के साथ क्षमा और सच्चाई भी गिनते हैं। इससे उनकी कौन-सी दृष्टि दिखती है?
    en: Vagbhata lists forgiveness and honesty beside diet as aids to health. What view does this show?
  options:
    - hi: भोजन का सेहत पर कोई असर नहीं है
      en: Food has little to do with health
    - hi: भले लोगों को दवा नहीं चाहिए
      en: Good people never need any medicine
    - hi: सेहत जन्म से तय होती है
      en: Health is fixed at birth
    - hi: शरीर, मन और आचरण जुड़े हैं
      en: Body, mind and conduct are linked
  correctIndex: 3
  explanation:
    hi: उनके लिए स्वास्थ्य पूरे जीने के ढंग से जुड़ा है, केवल थाली से नहीं।
    en: For him, health involves a whole way of living, not only what is on the plate.
- key: b08
  topicId: 4
  prompt:
    hi: रात के आत्मनिरीक्षण में पता चला कि नई दिनचर्या हफ़्ते में दो दिन टूटी। सबसे उपयोगी कदम क्या है?
    en: Your nightly review shows that you broke your new routine twice this week. What is the most useful response?
  options:
    - hi: अगले महीने नए सिरे से शुरू करना
      en: Wait and make a fresh start next month
    - hi: कारण देखकर कल से फिर निभाना
      en: Find the cause and resume tomorrow
    - hi: सज़ा में एक समय का खाना छोड़ना
      en: Skip a meal as a punishment
    - hi: वे दो दिन लेखे से मिटा देना
      en: Erase those days from the record
  correctIndex: 1
  explanation:
    hi: लेखा सीखने के लिए है। उसे छिपाने या ख़ुद को दंड देने से कारण नहीं बदलता।
    en: The record is there to learn from. Hiding it or punishing yourself leaves the cause untouched.
- key: b09
  topicId: 5
  prompt:
    hi: गीता फल की आसक्ति छोड़ने को कहती है। परीक्षा में कम अंक आने पर इसका सही अर्थ क्या होगा?
    en: The Gita says not to cling to results. After a poor test, what does that rightly mean?
  options:
    - hi: उत्तर पुस्तिका खोलकर भी न देखना
      en: Never look at the marked paper
    - hi: आगे से कोई लक्ष्य न बनाना
      en: Stop setting any goals
    - hi: गलतियों से सीखकर काम जारी रखना
      en: Learn from the errors and keep working
    - hi: मान लेना कि मेहनत बेकार है
      en: Accept that effort is pointless
  correctIndex: 2
  explanation:
    hi: नतीजे से सीखो, पर उसे यह तय मत करने दो कि काम जारी रखना है या नहीं।
    en: You can learn from a result without letting it decide whether you go on working.
- key: b10
  topicId: 5
  prompt:
    hi: लंका में हनुमान जैसे वीर भी निराश होते हैं, फिर खोज जारी रखते हैं। इससे क्या समझ आता है?
    en: Even Hanuman despairs in Lanka, and then resumes his search. What does this suggest?
  options:
    - hi: निराशा के बाद भी प्रयास हो सकता है
      en: Effort can follow despair
    - hi: सच्चे वीर को कभी संदेह नहीं होता
      en: True heroes never have doubts
    - hi: निराशा बताती है कि लक्ष्य गलत है
      en: Despair proves the goal is wrong
    - hi: ताक़त हो, तो धीरज नहीं चाहिए
      en: The strong need no patience
  correctIndex: 0
  explanation:
    hi: लगन का अर्थ कभी निराश न होना नहीं, निराशा से लौट आना है।
    en: Perseverance lies in coming back from discouragement, not in never feeling it.
- key: b11
  topicId: 6
  prompt:
    hi: गीता के अनुसार कौन-सा क्रम सही है?
    en: Which sequence does the Gita give?
  options:
    - hi: क्रोध, कामना, चिंतन, आसक्ति
      en: Anger, craving, dwelling, attachment
    - hi: कामना, क्रोध, आसक्ति, चिंतन
      en: Craving, anger, attachment, dwelling
    - hi: आसक्ति, क्रोध, चिंतन, कामना
      en: Attachment, anger, dwelling, craving
    - hi: चिंतन, आसक्ति, कामना, क्रोध
      en: Dwelling, attachment, craving, anger
  correctIndex: 3
  explanation:
    hi: किसी चीज़ को सोचते रहने से लगाव होता है, लगाव से चाह, और चाह से क्रोध।
    en: Dwelling on a thing breeds attachment, attachment breeds craving, and craving breeds anger.
- key: b12
  topicId: 6
  prompt:
    hi: कठोपनिषद् इंद्रियों को रथ के घोड़े कहता है। इस रूपक के अनुसार इंद्रियों के साथ क्या करना चाहिए?
    en: The Katha Upanishad calls the senses a chariot’s horses. What does the image suggest doing with them?
  options:
    - hi: उन्हें साधकर दिशा देना
      en: Training and guiding them
    - hi: उन्हें भूखा रखकर कमज़ोर करना
      en: Starving them into weakness
    - hi: उन्हें रास्ता चुनने देना
      en: Letting them choose the road
    - hi: उनके बिना यात्रा करना
      en: Travelling without them
  correctIndex: 0
  explanation:
    hi: घोड़ों के बिना रथ चलता नहीं और सारथि के बिना पहुँचता नहीं।
    en: Without horses the chariot does not move, and without a driver it does not arrive.
- key: b13
  topicId: 7
  prompt:
    hi: शकुन्तला पौधों को सींचे बिना ख़ुद पानी नहीं पीती थी। आज इसके सबसे क़रीब कौन है?
    en: Shakuntala would not drink until she had watered the trees. Who comes closest to her today?
  options:
    - hi: जो साल में एक दिन पौधा लगाकर भूल जाए
      en: One who plants a tree and forgets it
    - hi: जो गर्मी भर रोज़ पौधे सँभाले
      en: One who tends saplings all summer
    - hi: जो पेड़ों की सुंदर तस्वीरें खींचे
      en: One who takes fine pictures of trees
    - hi: जो दुर्लभ फूल तोड़कर जमा करे
      en: One who picks and collects rare flowers
  correctIndex: 1
  explanation:
    hi: उसका प्रेम रोज़ की देखभाल में दिखता है, जिसमें वृक्षों की ज़रूरत पहले आती है।
    en: Her love shows in daily care that puts the trees’ needs first.
- key: b14
  topicId: 7
  prompt:
    hi: भूमिसूक्त का खुदाई वाला मंत्र और ईशावास्य का पहला मंत्र, दोनों प्रकृति के उपयोग पर क्या कहते हैं?
    en: What view of using nature is shared by the Bhumi Sukta’s verse on digging and the Isha Upanishad’s first mantra?
  options:
    - hi: किसी चीज़ को हाथ मत लगाओ
      en: Leave all of it untouched
    - hi: उपयोग करो, पर संयम से
      en: Use it, with restraint
    - hi: जो पहले पहुँचे, सब उसका
      en: The first to arrive owns it
    - hi: वह हर नुकसान ख़ुद भर लेगी
      en: It will heal any damage
  correctIndex: 1
  explanation:
    hi: एक खोदते हुए गहरी चोट से बचता है और दूसरा भोगते हुए लालच से।
    en: One digs while avoiding deep harm, and the other enjoys while avoiding greed.
- key: b15
  topicId: 8
  prompt:
    hi: कक्षा की सैर के लिए बहुमत ने ऐसी जगह चुनी जहाँ व्हीलचेयर से चलने वाला साथी नहीं जा सकता। मॉनिटर क्या करे?
    en: The class votes for a trip that a classmate in a wheelchair cannot join. What should the monitor do?
  options:
    - hi: बहुमत मानकर बात ख़त्म करे
      en: Accept the vote and close the matter
    - hi: उसे बाद में तस्वीरें भेज दे
      en: Send him the photographs afterwards
    - hi: किसी से पूछे बिना सैर रद्द करे
      en: Cancel the trip without asking anyone
    - hi: उससे पूछकर सबके लायक विकल्प रखे
      en: Consult him and propose options open to all
  correctIndex: 3
  explanation:
    hi: सबके हित में वह भी शामिल है जो गिनती में अकेला पड़ जाता है।
    en: The good of all includes the person who is outnumbered.
- key: b16
  topicId: 8
  prompt:
    hi: भागवत ज़रूरत से अधिक पर दावा करने वाले को “स्तेन”, यानी चोर, कहता है। इस कड़े शब्द का आशय क्या है?
    en: The Bhagavata calls one who claims more than they need a “stena”, a thief. What is the point of so harsh a word?
  options:
    - hi: मेहनत से रोज़ी कमाना भी पाप है
      en: Earning a living is itself a sin
    - hi: धनी लोगों का सामान छीन लेना उचित है
      en: It is fair to steal from rich people
    - hi: जमाखोरी दूसरों का हिस्सा रोकती है
      en: Hoarding withholds others’ share
    - hi: हर किसी को घर छोड़ देना चाहिए
      en: Everyone should give up their home
  correctIndex: 2
  explanation:
    hi: श्लोक संग्रह को निजी मामला नहीं मानता, क्योंकि वही चीज़ किसी और की ज़रूरत है।
    en: The verse does not treat accumulation as a private matter, since someone else needs those things.
