- key: c01
  topicId: 1
  prompt:
    hi: किसी संदेश पर लिखा है “कई बार फ़ॉरवर्ड किया गया”। इससे क्या पक्का होता है?
    en: A message is labelled “forwarded many times”. What does that prove?
  options:
    - hi: बस यह कि वह बहुत फैला है
      en: Only that it has spread widely
    - hi: कि उसकी जाँच हो चुकी है
      en: That it has been checked
    - hi: कि वह सरकारी सूचना है
      en: That it is an official notice
    - hi: कि वह ज़रूर झूठा है
      en: That it is certainly false
  correctIndex: 0
  explanation:
    hi: कितने लोगों ने भेजा, इससे सच या झूठ तय नहीं होता। स्रोत देखना पड़ता है।
    en: How often it was sent says nothing about its truth. Check the source.
- key: c02
  topicId: 1
  prompt:
    hi: तुम्हारी गेंद से काँच टूटा, पर डाँट किसी और को पड़ रही है। ईमानदारी किसमें है?
    en: Your ball broke a window, but someone else is being blamed. What does honesty require?
  options:
    - hi: बाद में उसे दिलासा देना
      en: Comforting him afterwards
    - hi: उसी समय अपनी गलती बताना
      en: Owning up straight away
    - hi: पूछे जाने तक चुप रहना
      en: Keeping quiet until asked
    - hi: कहना कि काँच पहले से चटका था
      en: Saying it was already cracked
  correctIndex: 1
  explanation:
    hi: जब चुप्पी से किसी निर्दोष को सज़ा मिले, तब बोलना ज़रूरी है।
    en: When silence gets an innocent person punished, you have to speak.
- key: c03
  topicId: 1
  prompt:
    hi: गीता के “सत्यं प्रियहितं च” में सच के साथ वाणी के कौन-से दो गुण हैं?
    en: In the Gita’s “satyaṃ priyahitaṃ ca”, speech should be true and what else?
  options:
    - hi: छोटी और चतुराई भरी
      en: Brief and clever
    - hi: ऊँची और निडर
      en: Loud and fearless
    - hi: गंभीर और कठिन शब्दों वाली
      en: Serious and learned
    - hi: मधुर और भला करने वाली
      en: Pleasant and helpful
  correctIndex: 3
  explanation:
    hi: प्रिय यानी मधुर, और हित यानी भला करने वाली।
    en: Priya means pleasant, and hita means helpful.
- key: c04
  topicId: 1
  prompt:
    hi: दोस्त कहता है, “मेरी माँ पूछें, तो कहना मैं तेरे घर था।” वह नहीं था। सच्चा दोस्त क्या कहेगा?
    en: A friend says, “If Mum asks, say I was at your place.” He wasn’t. What would an honest friend say?
  options:
    - hi: “ठीक है, पर बस इसी एक बार के लिए।”
      en: “All right, but only this once.”
    - hi: “कह दूँगा कि मुझे ठीक से याद नहीं है।”
      en: “I’ll say I can’t remember.”
    - hi: “झूठ नहीं, पर सच बताने में साथ दूँगा।”
      en: “No, but I’ll help you tell her.”
    - hi: “ठीक है, बदले में तू भी मुझे बचाना।”
      en: “Yes, if you cover for me too.”
  correctIndex: 2
  explanation:
    hi: झूठ में शामिल हुए बिना भी दोस्त का साथ दिया जा सकता है।
    en: You can stand by a friend without joining in a lie.
- key: c05
  topicId: 1
  prompt:
    hi: प्रोजेक्ट में तुमने एक वेबसाइट का अनुच्छेद लिया है। ईमानदार तरीका क्या है?
    en: You use a paragraph from a website in your project. What is the honest way?
  options:
    - hi: उसके कुछ शब्द बदल देना
      en: Change a few of its words
    - hi: उद्धरण लगाकर स्रोत लिखना
      en: Quote it and name the source
    - hi: उसका अनुवाद करके अपना बताना
      en: Translate it and call it yours
    - hi: उसे अपनी लिखावट में उतारना
      en: Copy it out neatly by hand
  correctIndex: 1
  explanation:
    hi: किसी के शब्दों को अपना दिखाना भी असत्य है।
    en: Passing off another person’s words as yours is a kind of lie.
- key: c06
  topicId: 2
  prompt:
    hi: नए सहपाठी के बोलने के लहजे पर सब हँस रहे हैं। करुणा किसमें है?
    en: Everyone is laughing at a new classmate’s accent. What shows compassion?
  options:
    - hi: न हँसना और उसे पास बिठाना
      en: Not laughing, and sitting with him
    - hi: धीरे हँसना ताकि वह न सुने
      en: Laughing softly so he can’t hear
    - hi: उसे कम बोलने की सलाह देना
      en: Advising him to speak less
    - hi: सबके सामने उसका लहजा सुधारना
      en: Correcting his accent in public
  correctIndex: 0
  explanation:
    hi: एक व्यक्ति का साथ भी अकेलेपन को तोड़ देता है।
    en: Even one person’s company ends the loneliness.
- key: c07
  topicId: 2
  prompt:
    hi: विदुर नीति का शब्द “वाक्क्षतम्” किस चोट के लिए है?
    en: Vidura speaks of “vākkṣatam”. What kind of injury is it?
  options:
    - hi: तलवार से लगी चोट
      en: One made by a sword
    - hi: गिरने से लगी चोट
      en: One caused by a fall
    - hi: बोली से लगी चोट
      en: One made by words
    - hi: आग से लगी चोट
      en: One caused by fire
  correctIndex: 2
  explanation:
    hi: वाक् यानी वाणी, और क्षत यानी घाव।
    en: Vāk is speech, and kṣata is a wound.
- key: c08
  topicId: 2
  prompt:
    hi: दोस्त परीक्षा में फ़ेल होकर रो रहा है। इस समय सबसे सहारा देने वाली बात कौन-सी है?
    en: A friend is in tears after failing a test. Which words support him best right now?
  options:
    - hi: “मैंने तो पहले ही कहा था।”
      en: “I did warn you, you know.”
    - hi: “इतनी-सी बात पर क्या रोना!”
      en: “It’s nothing to cry about.”
    - hi: “पर्चा तो बहुत आसान था।”
      en: “But the paper was so easy.”
    - hi: “मैं यहीं हूँ। बात करनी है?”
      en: “I’m here. Want to talk?”
  correctIndex: 3
  explanation:
    hi: दुखी व्यक्ति को सलाह से पहले सुनने वाला चाहिए।
    en: Someone who is hurting needs a listener before advice.
- key: c09
  topicId: 2
  prompt:
    hi: सड़क किनारे एक घायल कुत्ता गुर्रा रहा है। दयालु और सुरक्षित कदम क्या है?
    en: An injured dog is growling by the road. What is both kind and safe?
  options:
    - hi: उसे तुरंत गोद में उठा लेना
      en: Pick it up in your arms at once
    - hi: उसे घर की दर्द की गोली खिलाना
      en: Give it a painkiller from home
    - hi: उसे डंडे से दूर भगा देना
      en: Drive it away with a stick
    - hi: किसी बड़े से पशु-सहायता बुलवाना
      en: Have an adult call animal rescue
  correctIndex: 3
  explanation:
    hi: दर्द में जानवर काट सकता है, और इंसानों की दवा उसे नुकसान कर सकती है।
    en: An animal in pain may bite, and human medicine can harm it.
- key: c10
  topicId: 2
  prompt:
    hi: गीता में “मैत्रः करुण एव च” के साथ “क्षमी” गुण आता है। क्षमी कौन है?
    en: The Gita praises one who is friendly, compassionate and “kṣamī”. Who is kṣamī?
  options:
    - hi: जो बलवान हो
      en: One who is strong
    - hi: जो माफ़ कर सके
      en: One who forgives
    - hi: जो धनवान हो
      en: One who is rich
    - hi: जो चुप रहे
      en: One who is silent
  correctIndex: 1
  explanation:
    hi: क्षमी वह है जिसमें क्षमा हो, जो मन में बदला न पाले।
    en: 'Kṣamī comes from kṣamā, forgiveness: not nursing a wish for revenge.'
- key: c11
  topicId: 3
  prompt:
    hi: दादी तीसरी बार वीडियो कॉल करने का तरीका पूछ रही हैं। आदर किसमें है?
    en: Grandmother asks for the third time how to make a video call. What shows respect?
  options:
    - hi: उनसे फ़ोन छीनकर कॉल ख़ुद लगा देना
      en: Grabbing the phone and doing it
    - hi: कहना कि यह उनके बस का नहीं
      en: Saying that it is too hard for her
    - hi: धीरज से उन्हीं के हाथ से करवाना
      en: Guiding her patiently as she tries
    - hi: न सुनने का बहाना करना
      en: Pretending that you did not hear
  correctIndex: 2
  explanation:
    hi: कभी बड़ों ने भी तुम्हें एक ही बात कई बार सिखाई थी।
    en: Your elders once taught you the same things many times over.
- key: c12
  topicId: 3
  prompt:
    hi: तुम्हें लगता है कि शिक्षक ने एक उत्तर के अंक कम दिए। सबसे ठीक तरीका क्या है?
    en: You think a teacher has marked an answer too low. What is the best approach?
  options:
    - hi: कक्षा के बाद कारण पूछना
      en: Ask for the reason after class
    - hi: ग्रुप में उनकी शिकायत लिखना
      en: Complain in the class group
    - hi: उत्तर बदलकर दोबारा दिखाना
      en: Alter the answer and show it again
    - hi: उनका गृहकार्य करना छोड़ देना
      en: Stop doing that teacher’s homework
  correctIndex: 0
  explanation:
    hi: विनम्रता से पूछने पर या तो अंक सुधरेंगे या तुम्हारी समझ।
    en: A polite question will improve either the mark or your understanding.
- key: c13
  topicId: 3
  prompt:
    hi: गीता में ज्ञान पाने के लिए बताया गया “प्रणिपात” किस भाव को दिखाता है?
    en: The Gita names “praṇipāta” as a way to knowledge. Which attitude is it?
  options:
    - hi: होड़
      en: Rivalry
    - hi: विनम्रता
      en: Humility
    - hi: भय
      en: Fear
    - hi: उतावली
      en: Impatience
  correctIndex: 1
  explanation:
    hi: प्रणिपात यानी झुकना, यह मानना कि मुझे अभी सीखना है।
    en: 'Praṇipāta is bowing: admitting that you still have something to learn.'
- key: c14
  topicId: 3
  prompt:
    hi: “पृथिव्यां नास्ति तद् द्रव्यम्।” चाणक्य नीति के अनुसार धरती का कोई धन किसका ऋण नहीं चुका सकता?
    en: “Pṛthivyāṃ nāsti tad dravyam.” According to Chanakya, whom can no wealth on earth repay?
  options:
    - hi: राजा का
      en: A king
    - hi: व्यापारी का
      en: A merchant
    - hi: पड़ोसी का
      en: A neighbour
    - hi: गुरु का
      en: A teacher
  correctIndex: 3
  explanation:
    hi: गुरु का दिया ज्ञान जीवन भर साथ रहता है, इसलिए उसका मोल नहीं लगता।
    en: What a teacher gives stays for life, so it cannot be priced.
- key: c15
  topicId: 3
  prompt:
    hi: पिता थके हुए लौटे हैं और तुम्हें अगले हफ़्ते के लिए कुछ ख़रीदवाना है। उनका ख़याल किसमें है?
    en: Your father comes home exhausted. You need something bought by next week. What is considerate?
  options:
    - hi: दरवाज़े पर ही माँग रख देना
      en: Ask while he is still at the door
    - hi: दोस्तों के पिताओं से तुलना करना
      en: Mention what other fathers buy
    - hi: पानी देना और बाद में बात करना
      en: Bring him water and ask later
    - hi: बिना पूछे उनके फ़ोन से मँगा लेना
      en: Order it on his phone unasked
  correctIndex: 2
  explanation:
    hi: आदर में यह देखना भी शामिल है कि सामने वाला किस हाल में है।
    en: Respect includes noticing how the other person is feeling.
- key: c16
  topicId: 4
  prompt:
    hi: खाने से पहले हाथ धोने का सही तरीका क्या है?
    en: What is the right way to wash your hands before eating?
  options:
    - hi: साबुन से कम से कम बीस सेकंड
      en: With soap, twenty seconds or more
    - hi: केवल पानी से पाँच सेकंड
      en: With water, for five seconds
    - hi: गीले रूमाल से अच्छी तरह पोंछकर
      en: With a wipe of a damp hanky
    - hi: केवल तब, जब हाथ गंदे दिखें
      en: Only when they look dirty
  correctIndex: 0
  explanation:
    hi: कीटाणु दिखते नहीं। साबुन से मलने पर ही वे ठीक से छूटते हैं।
    en: Germs are invisible, and rubbing with soap is what lifts them off.
- key: c17
  topicId: 4
  prompt:
    hi: तेरह-चौदह साल की उम्र में रोज़ कितनी नींद चाहिए?
    en: How much sleep does a thirteen- or fourteen-year-old need each night?
  options:
    - hi: चार से पाँच घंटे
      en: Four to five hours
    - hi: छह से सात घंटे
      en: Six to seven hours
    - hi: तेरह से पंद्रह घंटे
      en: Thirteen to fifteen hours
    - hi: आठ से दस घंटे
      en: Eight to ten hours
  correctIndex: 3
  explanation:
    hi: बढ़ते शरीर और सीखते दिमाग को आठ से दस घंटे की नींद चाहिए।
    en: A growing body and a learning brain need eight to ten hours.
- key: c18
  topicId: 4
  prompt:
    hi: “मनःपूतं समाचरेत्” के अनुसार कैसा काम करना चाहिए?
    en: According to “manaḥpūtaṃ samācaret”, what should you do?
  options:
    - hi: जो उस पल मन को भाए
      en: Whatever you feel like just then
    - hi: जो सब लोग कर रहे हों
      en: What everybody else is doing
    - hi: जिसे अंतरात्मा सही माने
      en: What your conscience approves
    - hi: जिसमें पकड़े जाने का डर न हो
      en: What you won’t be caught doing
  correctIndex: 2
  explanation:
    hi: मनःपूत वह है जिसे विवेक ने परखकर शुद्ध पाया हो।
    en: Manaḥpūta is what your conscience has examined and found clean.
- key: c19
  topicId: 4
  prompt:
    hi: बरसात में डेंगू के मच्छर रोकने के लिए कौन-सी आदत सबसे काम की है?
    en: Which habit does most to stop dengue mosquitoes breeding?
  options:
    - hi: हर हफ़्ते जमा पानी ख़ाली करना
      en: Emptying standing water weekly
    - hi: कूलर में पानी ऊपर से भरते रहना
      en: Keeping the cooler topped up
    - hi: कमरे में इत्र छिड़कना
      en: Spraying perfume in the room
    - hi: केवल गंदा दिखता पानी फेंकना
      en: Throwing out only dirty water
  correctIndex: 0
  explanation:
    hi: डेंगू का मच्छर ठहरे हुए साफ़ पानी में भी पनपता है।
    en: The dengue mosquito breeds in still water, even when it is clean.
- key: c20
  topicId: 4
  prompt:
    hi: गीता का “युक्तस्वप्नावबोधस्य” किन दो बातों में संतुलन की बात करता है?
    en: The Gita’s “yuktasvapnāvabodhasya” calls for balance in which two things?
  options:
    - hi: कमाना और ख़र्चना
      en: Earning and spending
    - hi: सोना और जागना
      en: Sleeping and waking
    - hi: बोलना और सुनना
      en: Speaking and listening
    - hi: देना और लेना
      en: Giving and taking
  correctIndex: 1
  explanation:
    hi: यहाँ स्वप्न का अर्थ नींद है और अवबोध का अर्थ जागना।
    en: Here svapna means sleep, and avabodha means waking.
- key: c21
  topicId: 5
  prompt:
    hi: जाँची हुई उत्तर-पुस्तिका मिली और अंक कम हैं। अगली बार के लिए सबसे उपयोगी क्या है?
    en: Your test comes back with low marks. What helps most for next time?
  options:
    - hi: केवल वही दोहराना जो पहले से आता है
      en: Revising what you already know
    - hi: कम अंक वालों से तुलना करना
      en: Finding out who scored even less
    - hi: गलत हुए सवाल दोबारा हल करना
      en: Reworking the ones you got wrong
    - hi: पुस्तिका बिना देखे रख देना
      en: Putting the paper away unread
  correctIndex: 2
  explanation:
    hi: गलतियाँ ही बताती हैं कि मेहनत कहाँ लगानी है।
    en: Mistakes show exactly where effort is needed.
- key: c22
  topicId: 5
  prompt:
    hi: भर्तृहरि के अनुसार “मध्याः”, यानी बीच के संकल्प वाले लोग, क्या करते हैं?
    en: According to Bhartrihari, what do the “madhyāḥ”, people of middling resolve, do?
  options:
    - hi: डर से शुरू ही नहीं करते
      en: Never start, out of fear
    - hi: हर बाधा के बाद भी लगे रहते हैं
      en: Keep on through every obstacle
    - hi: दूसरों के काम में बाधा डालते हैं
      en: Put obstacles in others’ way
    - hi: शुरू करके बाधा पर रुक जाते हैं
      en: Start, then stop at an obstacle
  correctIndex: 3
  explanation:
    hi: “प्रारभ्य विघ्नविहता विरमन्ति मध्याः” यानी वे शुरू तो करते हैं, पर टिकते नहीं।
    en: '“Prārabhya vighnavihatā viramanti madhyāḥ”: they begin but do not last.'
- key: c23
  topicId: 5
  prompt:
    hi: “चरन्वै मधु विन्दति” के अनुसार शहद किसे मिलता है?
    en: According to “caranvai madhu vindati”, who finds the honey?
  options:
    - hi: जो चलता रहता है
      en: The one who keeps moving
    - hi: जो बैठकर राह देखता है
      en: The one who sits and waits
    - hi: जो सबसे बलवान है
      en: The one who is strongest
    - hi: जो भाग्यशाली है
      en: The one who is born lucky
  correctIndex: 0
  explanation:
    hi: चरन् यानी चलता हुआ। फल प्रयास करते रहने वाले को मिलता है।
    en: Caran means moving. Rewards come to the one who keeps at it.
- key: c24
  topicId: 5
  prompt:
    hi: समूह के काम में एक साथी सब कुछ अकेले कर रहा है और अंक सबको मिलेंगे। तुम्हें क्या करना चाहिए?
    en: One member is doing your whole group project, and all will share the marks. What should you do?
  options:
    - hi: उसकी ख़ूब तारीफ़ करते रहना
      en: Keep praising his hard work
    - hi: अपना हिस्सा माँगकर पूरा करना
      en: Ask for your share and do it
    - hi: अंत में अपना नाम लिख देना
      en: Add your name at the end
    - hi: बदले में उसे समोसे खिलाना
      en: Buy him snacks in return
  correctIndex: 1
  explanation:
    hi: अंक बँट सकते हैं, पर सीख उसी को मिलती है जो काम करता है।
    en: Marks can be shared, but only those who work will learn.
- key: c25
  topicId: 5
  prompt:
    hi: तुम्हारी कॉपी अक्सर घर पर छूट जाती है। स्वावलंबी उपाय कौन-सा है?
    en: You often leave a notebook at home. Which remedy is self-reliant?
  options:
    - hi: माँ से रोज़ बस्ता लगवाना
      en: Have your mother pack your bag
    - hi: रात को समय-सारणी से बस्ता लगाना
      en: Pack by the timetable each night
    - hi: हर बार घर फ़ोन करके कॉपी मँगवा लेना
      en: Phone home to have it brought
    - hi: दोस्त से रोज़ पन्ने माँगना
      en: Borrow pages from a friend daily
  correctIndex: 1
  explanation:
    hi: यही एक उपाय है जो किसी और के भरोसे नहीं चलता।
    en: It is the only remedy that does not rely on someone else.
- key: c26
  topicId: 6
  prompt:
    hi: मैच में विरोधी खिलाड़ी तुम्हें भड़काने के लिए ताने मार रहा है। संयम क्या है?
    en: An opponent taunts you during a match to make you lose your temper. What shows self-control?
  options:
    - hi: उससे भी तीखा ताना मारना
      en: Answer with a sharper taunt
    - hi: रेफ़री से छिपकर धक्का देना
      en: Shove him when the referee turns
    - hi: गुस्सा अपने साथियों पर उतारना
      en: Take it out on your teammates
    - hi: साँस लेकर खेल पर ध्यान देना
      en: Breathe and focus on the game
  correctIndex: 3
  explanation:
    hi: भड़क जाने पर तुम्हारा बर्ताव वह तय करता है, तुम नहीं।
    en: If you flare up, he is deciding your behaviour for you.
- key: c27
  topicId: 6
  prompt:
    hi: भारवि “अविवेकः परमापदां पदम्” में मुसीबतों की जड़ किसे कहते हैं?
    en: In “avivekaḥ paramāpadāṃ padam”, what does Bharavi call the chief source of trouble?
  options:
    - hi: सोच-विचार की कमी को
      en: Lack of judgement
    - hi: धन की कमी को
      en: Lack of money
    - hi: मित्रों की कमी को
      en: Lack of friends
    - hi: शरीर में बल की कमी को
      en: Lack of strength
  correctIndex: 0
  explanation:
    hi: अविवेक यानी भले-बुरे को परखे बिना चल पड़ना।
    en: Aviveka is acting without weighing right and wrong.
- key: c28
  topicId: 6
  prompt:
    hi: मन को साधने के लिए गीता “वैराग्य” बताती है। विद्यार्थी के लिए इसका उदाहरण क्या है?
    en: The Gita recommends “vairāgya” for steadying the mind. What is an example for a student?
  options:
    - hi: पढ़ाई की परवाह करना छोड़ देना
      en: No longer caring about studies
    - hi: सब दोस्तों से नाराज़ हो जाना
      en: Being cross with all your friends
    - hi: फ़ोन बजे, तो भी उसे पड़ा रहने देना
      en: Letting a buzzing phone wait
    - hi: एक खेल छोड़कर दूसरे में डूब जाना
      en: Swapping one game for another
  correctIndex: 2
  explanation:
    hi: वैराग्य लापरवाही नहीं है। वह खींचने वाली चीज़ की पकड़ ढीली करना है।
    en: Vairāgya is not carelessness. It is loosening the grip of what pulls at you.
- key: c29
  topicId: 6
  prompt:
    hi: दोस्त वीडियो के लिए चलती ट्रेन के दरवाज़े से लटकने की चुनौती देते हैं। सही फ़ैसला क्या है?
    en: Friends dare you to lean out of a moving train for a video. What is the right decision?
  options:
    - hi: ट्रेन धीमी होने पर कर लेना
      en: Do it when the train slows down
    - hi: मना करना, चाहे वे डरपोक कहें
      en: Refuse, even if they mock you
    - hi: दोस्त का हाथ पकड़कर करना
      en: Do it holding a friend’s hand
    - hi: किसी और से करवाकर वीडियो बनाना
      en: Film someone else doing it
  correctIndex: 1
  explanation:
    hi: ताना कुछ देर चुभता है। ऐसी एक चूक जान ले सकती है।
    en: A taunt stings briefly. One slip like this can kill.
- key: c30
  topicId: 6
  prompt:
    hi: हितोपदेश के अनुसार “सम्पदां मार्गः”, यानी समृद्धि का रास्ता, क्या है?
    en: According to the Hitopadesha, what is “sampadāṃ mārgaḥ”, the road to good fortune?
  options:
    - hi: अपने विरोधियों को जीतना
      en: Defeating your rivals
    - hi: हर इच्छा तुरंत पूरी करना
      en: Satisfying every wish
    - hi: धनवानों से दोस्ती करना
      en: Befriending rich people
    - hi: अपनी इंद्रियों को जीतना
      en: Mastering your senses
  correctIndex: 3
  explanation:
    hi: “तज्जयः” यानी इंद्रियों पर जीत ही समृद्धि का मार्ग है।
    en: “Tajjayaḥ”, victory over the senses, is the road to good fortune.
- key: c31
  topicId: 7
  prompt:
    hi: पुरानी बैटरी और ख़राब चार्जर कहाँ जाने चाहिए?
    en: Where should dead batteries and a broken charger go?
  options:
    - hi: ई-कचरा संग्रह केंद्र में
      en: To an e-waste collection point
    - hi: रसोई के गीले कचरे में
      en: Into the wet kitchen waste
    - hi: बगीचे के गड्ढे में
      en: Into a pit in the garden
    - hi: सूखे पत्तों के साथ आग में
      en: Onto a fire with dry leaves
  correctIndex: 0
  explanation:
    hi: इनकी धातुएँ मिट्टी, पानी और हवा को ज़हरीला कर सकती हैं।
    en: Their metals can poison soil, water and air.
- key: c32
  topicId: 7
  prompt:
    hi: “निर्वनो वध्यते व्याघ्रः” के अनुसार बाघ को बचाने के लिए क्या बचाना ज़रूरी है?
    en: According to “nirvano vadhyate vyāghraḥ”, what must be saved in order to save the tiger?
  options:
    - hi: उसका पिंजरा
      en: Its cage
    - hi: उसकी खाल
      en: Its skin
    - hi: उसका जंगल
      en: Its forest
    - hi: उसकी कहानियाँ
      en: Its legends
  correctIndex: 2
  explanation:
    hi: निर्वन यानी वन के बिना। घर छिन जाए, तो बाघ मारा जाता है।
    en: The words say that a tiger without its forest is killed.
- key: c33
  topicId: 7
  prompt:
    hi: “दशकूपसमा वापी” में दस कुओं के बराबर बताई गई “वापी” क्या है?
    en: In “daśakūpasamā vāpī”, what is the “vāpī” that equals ten wells?
  options:
    - hi: बावड़ी
      en: A stepwell
    - hi: नहर
      en: A canal
    - hi: झरना
      en: A waterfall
    - hi: नदी
      en: A river
  correctIndex: 0
  explanation:
    hi: वापी सीढ़ियों वाला जलाशय है, जिससे पूरी बस्ती पानी ले सकती है।
    en: A vāpī is a well with steps, from which a whole settlement can draw.
- key: c34
  topicId: 7
  prompt:
    hi: पूजा के फूल प्लास्टिक की थैली में रखे हैं। नदी का सच्चा आदर किसमें है?
    en: Flowers from a prayer are in a plastic bag. What truly honours the river?
  options:
    - hi: उन्हें थैली समेत बीच धारा में बहा देना
      en: Float them away in the bag
    - hi: फूलों की खाद बनाना, थैली अलग रखना
      en: Compost them and keep the bag out
    - hi: थैली बाँधकर घाट पर छोड़ देना
      en: Leave the tied bag on the steps
    - hi: किनारे पर दोनों को जला देना
      en: Burn them both on the riverbank
  correctIndex: 1
  explanation:
    hi: जिस नदी को पूजते हैं, उसे साफ़ रखना भी उसी आदर का हिस्सा है।
    en: Keeping a river clean is part of revering it.
- key: c35
  topicId: 7
  prompt:
    hi: गर्मियों में पौधों को पानी कब दें कि सबसे कम बरबाद हो?
    en: In summer, when should you water plants to waste the least?
  options:
    - hi: ठीक दोपहर में
      en: At twelve noon
    - hi: दोपहर दो बजे
      en: At two in the afternoon
    - hi: सुबह जल्दी
      en: Early in the morning
    - hi: जब लू चल रही हो
      en: While a hot wind blows
  correctIndex: 2
  explanation:
    hi: ठंडे समय में पानी भाप बनने से पहले जड़ों तक पहुँच जाता है।
    en: In the cool hours, water reaches the roots before it evaporates.
- key: c36
  topicId: 8
  prompt:
    hi: बस की सीट पर दोस्त नाम खुरचते हुए कहता है, “सरकारी है, किसी की नहीं।” सही जवाब क्या है?
    en: A friend scratches a bus seat, saying, “It’s public, so it’s nobody’s.” What is the right reply?
  options:
    - hi: “छोटे अक्षरों में लिखना।”
      en: “Keep the letters small.”
    - hi: “कंडक्टर न देख ले।”
      en: “Mind the conductor.”
    - hi: “पुरानी सीट पर लिखो।”
      en: “Use an older seat.”
    - hi: “यह हम सबकी है।”
      en: “It belongs to all of us.”
  correctIndex: 3
  explanation:
    hi: सार्वजनिक चीज़ें सबके पैसे से बनती हैं और सबके काम आती हैं।
    en: Public property is paid for by everyone and serves everyone.
- key: c37
  topicId: 8
  prompt:
    hi: “सह वीर्यं करवावहै” में क्या कामना है?
    en: What is the wish in “saha vīryaṃ karavāvahai”?
  options:
    - hi: हम एक-दूसरे को हराकर दिखाएँ
      en: May we defeat each other
    - hi: हम मिलकर पूरी शक्ति से काम करें
      en: May we work hard together
    - hi: हमारा काम कोई और कर दे
      en: May others do our work
    - hi: हम अपना-अपना काम छिपाकर करें
      en: May we each work in secret
  correctIndex: 1
  explanation:
    hi: सह यानी साथ, और वीर्य यानी सामर्थ्य से भरा काम।
    en: Saha means together, and vīrya is vigorous effort.
- key: c38
  topicId: 8
  prompt:
    hi: तुम मॉनिटर हो और तुम्हारे पक्के दोस्त ने नियम तोड़ा। न्याय क्या है?
    en: You are the monitor, and your best friend breaks a rule. What is fair?
  options:
    - hi: वही करना जो औरों के साथ करते
      en: Treat him like anyone else
    - hi: दोस्ती में अनदेखा कर देना
      en: Overlook it as he is a friend
    - hi: दिखाने के लिए दुगनी सख़्ती करना
      en: Be twice as strict, for show
    - hi: उस दिन के लिए नियम बदल देना
      en: Change the rule for that day
  correctIndex: 0
  explanation:
    hi: अगुआ जैसा मानदंड रखता है, पूरी कक्षा वैसा ही अपनाती है।
    en: The class takes its standard from what its leader does.
- key: c39
  topicId: 8
  prompt:
    hi: एक संदेश किसी समुदाय के सब लोगों को बुरा बताता है। ज़िम्मेदार नागरिक क्या करेगा?
    en: A message calls everyone in one community bad. What does a responsible citizen do?
  options:
    - hi: केवल अपने परिवार को भेजेगा
      en: Forwards it only to close family
    - hi: “पता नहीं सच है या नहीं” लिखकर भेजेगा
      en: Forwards it, adding “not sure if true”
    - hi: आगे न भेजकर उसकी रिपोर्ट करेगा
      en: Reports it and does not forward it
    - hi: दूसरे समुदाय पर वैसा ही लिखेगा
      en: Writes the same about another group
  correctIndex: 2
  explanation:
    hi: नफ़रत हर बार आगे भेजने से फैलती है, चाहे साथ में कुछ भी लिखा हो।
    en: Hatred spreads with every forward, whatever note is attached.
- key: c40
  topicId: 8
  prompt:
    hi: भारत के संविधान की प्रस्तावना में “बंधुता” का क्या अर्थ है?
    en: What does “fraternity” mean in the Preamble to India’s Constitution?
  options:
    - hi: सबकी एक ही भाषा होना
      en: One language for the whole country
    - hi: केवल रिश्तेदारों की मदद करना
      en: Loyalty to one’s own relatives
    - hi: हर बात पर सबकी एक राय होना
      en: One opinion on every question
    - hi: सब नागरिकों में आपसी अपनापन
      en: Fellow feeling among all citizens
  correctIndex: 3
  explanation:
    hi: बंधुता यानी भिन्न होते हुए भी एक-दूसरे को अपना मानना।
    en: Fraternity is treating one another as our own, whatever our differences.
