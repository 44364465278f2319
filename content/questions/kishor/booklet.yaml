- key: b01
  topicId: 1
  prompt:
    hi: तुमने कहा, “मैं पुस्तकालय गया था।” वहाँ दो मिनट रुके, फिर दो घंटे खेले। घरवाले समझे कि तुम पढ़ रहे थे। यह क्या है?
    en: You say, “I went to the library.” You stayed two minutes, then played for two hours, letting your family think you studied. What is this?
  options:
    - hi: सही शब्दों से दिया गया धोखा
      en: Deceiving with true words
    - hi: पूरा और साफ़ सच
      en: The plain and complete truth
    - hi: याददाश्त की एक छोटी-सी, अनजानी भूल
      en: An honest slip of memory
    - hi: घरवालों की अपनी गलती
      en: Your family’s own mistake
  correctIndex: 0
  explanation:
    hi: जान-बूझकर गलत धारणा बनने देना भी असत्य है, चाहे हर शब्द सही हो।
    en: Deliberately leaving a false impression is untruthful, even if each word is correct.
- key: b02
  topicId: 1
  prompt:
    hi: तुमने ग्रुप में लिखा कि कल छुट्टी है। ख़बर गलत निकली। अब क्या करना चाहिए?
    en: You told the class group that tomorrow is a holiday. It turns out to be false. What should you do?
  options:
    - hi: किसी को बताए बिना संदेश मिटा देना
      en: Quietly delete your message
    - hi: केवल पक्के दोस्तों को बताना
      en: Tell only your closest friends
    - hi: उसी ग्रुप में तुरंत सुधार लिखना
      en: Post a correction there at once
    - hi: किसी और के टोकने तक रुकना
      en: Wait for someone to point it out
  correctIndex: 2
  explanation:
    hi: जो पढ़ चुके हैं, उन्हें संदेश मिटाने से सच पता नहीं चलेगा।
    en: Deleting does nothing for those who have already read it.
- key: b03
  topicId: 2
  prompt:
    hi: ग्रुप में एक सहपाठी की बिगाड़ी हुई फ़ोटो रोज़ डाली जा रही है। उसकी सबसे अच्छी मदद क्या है?
    en: Mocking pictures of a classmate are posted in a group every day. What helps her most?
  options:
    - hi: डालने वाले की फ़ोटो भी बिगाड़ना
      en: Post mocking pictures of the sender
    - hi: उसका साथ देना और शिक्षक को बताना
      en: Stand by her and tell a teacher
    - hi: उसे हँसकर टालने की सलाह देना
      en: Advise her to laugh it off
    - hi: ग्रुप की आवाज़ बंद कर देना
      en: Mute the group and stay out of it
  correctIndex: 1
  explanation:
    hi: बार-बार का अपमान मज़ाक नहीं है। उसे साथ भी चाहिए और किसी बड़े की मदद भी।
    en: Repeated humiliation is not a joke. She needs both a friend and an adult’s help.
- key: b04
  topicId: 2
  prompt:
    hi: एक दोस्त पैसों की तंगी से पिकनिक पर नहीं आ रहा। किस मदद से उसका मान बना रहेगा?
    en: A friend is missing the picnic because money is short. Which kind of help protects his dignity?
  options:
    - hi: कक्षा में उसके नाम पर चंदा माँगना
      en: Collecting money in class in his name
    - hi: ग्रुप में उसकी हालत बता देना
      en: Explaining his situation in the group
    - hi: पैसे देकर सबको इसकी ख़बर देना
      en: Paying and letting everyone know
    - hi: अकेले में पूछना कि वह क्या चाहता है
      en: Asking him privately what he wants
  correctIndex: 3
  explanation:
    hi: करुणा ज़रूरत के साथ सामने वाले की इच्छा और सम्मान भी देखती है।
    en: Compassion attends to a person’s wishes and dignity as well as the need.
- key: b05
  topicId: 3
  prompt:
    hi: माता-पिता ने दोस्तों के साथ बाहर जाने से मना किया और तुम सहमत नहीं हो। आदर के साथ असहमति कैसी होगी?
    en: Your parents refuse an outing and you disagree. What does respectful disagreement look like?
  options:
    - hi: हाँ कहकर चुपके से चले जाना
      en: Agree with them, then slip out anyway
    - hi: मानने तक उनसे बात न करना
      en: Stop talking until they give in
    - hi: उनकी चिंता सुनकर अपनी बात रखना
      en: Hear their worry, then make your case
    - hi: मेहमानों के सामने बहस छेड़ना
      en: Bring it up in front of guests
  correctIndex: 2
  explanation:
    hi: आदर का अर्थ हर बात पर सहमत होना नहीं, सुनना और ढंग से कहना है।
    en: Respect does not require agreeing. It requires listening and speaking civilly.
- key: b06
  topicId: 3
  prompt:
    hi: कोई बड़ा ऐसा कुछ करने को कहे जो असुरक्षित लगे, और बोले “किसी को मत बताना”, तो क्या सही है?
    en: An elder asks you to do something that feels unsafe and says, “Tell nobody.” What is right?
  options:
    - hi: बड़े हैं, इसलिए बात मान लेना
      en: Obey, because the person is older
    - hi: मना करना, पर बात छिपाए रखना
      en: Refuse, but keep it a secret
    - hi: दोबारा ऐसा होने तक इंतज़ार करना
      en: Wait to see whether it happens again
    - hi: मना करना और भरोसे के बड़े को बताना
      en: Refuse and tell an adult you trust
  correctIndex: 3
  explanation:
    hi: आदर कभी अपनी सुरक्षा छोड़ने को नहीं कहता। ऐसी बात बताना बिल्कुल सही है।
    en: Respect never asks you to give up your safety. Telling is the right thing to do.
- key: b07
  topicId: 4
  prompt:
    hi: छुट्टियों में तुम्हारी नींद का समय बिगड़ गया। उसे सुधारने में क्या सबसे ज़्यादा मदद करेगा?
    en: The holidays have upset your sleep. What will help most to put it right?
  options:
    - hi: शाम को लंबी झपकी लेना
      en: Taking a long nap every evening
    - hi: रोज़ एक ही समय पर उठना
      en: Getting up at the same time daily
    - hi: रात को कड़क चाय पीना
      en: Drinking strong tea after dinner
    - hi: नींद आने तक वीडियो देखना
      en: Watching videos until you drop off
  correctIndex: 1
  explanation:
    hi: उठने का तय समय शरीर की घड़ी को फिर से साध देता है।
    en: A fixed waking time resets the body’s clock.
- key: b08
  topicId: 4
  prompt:
    hi: घड़े का पानी सुरक्षित है। उसे निकालने का कौन-सा तरीका उसे सुरक्षित रखेगा?
    en: The water in a pot is safe to drink. Which way of taking it out keeps it safe?
  options:
    - hi: लंबी डंडी वाले साफ़ बर्तन से
      en: With a clean, long-handled ladle
    - hi: हाथ में पकड़ा गिलास डुबोकर
      en: By dipping in a hand-held glass
    - hi: अपनी जूठी बोतल डुबोकर
      en: By dipping in your used bottle
    - hi: पास रखे नहाने के मग से
      en: With the mug from the bathroom
  correctIndex: 0
  explanation:
    hi: उँगलियाँ या जूठे बर्तन छूने से कीटाणु फिर पानी में पहुँच जाते हैं।
    en: Fingers and used vessels put germs back into the water.
- key: b09
  topicId: 5
  prompt:
    hi: एक ऐप तुम्हारा पूरा निबंध लिख सकता है। लिखना सीखने के लिए क्या करना ठीक है?
    en: An app can write your whole essay. What should you do if you want to learn to write?
  options:
    - hi: उसका निबंध अपने हाथ से उतारना
      en: Copy its essay in your own handwriting
    - hi: उसके निबंध के कुछ शब्द बदलना
      en: Change a few words of its essay
    - hi: ख़ुद लिखना, फिर सुझाव लेना
      en: Write it yourself, then seek feedback
    - hi: उसका निबंध रटकर जमा करना
      en: Memorise its essay and hand it in
  correctIndex: 2
  explanation:
    hi: सोचने का काम जो करता है, हुनर उसी का बढ़ता है।
    en: The skill grows only when you do the thinking.
- key: b10
  topicId: 5
  prompt:
    hi: प्रोजेक्ट इतना बड़ा लगता है कि तुम हफ़्ते भर से टाल रहे हो। सबसे उपयोगी कदम क्या है?
    en: A project looks so big that you have put it off for a week. What is the most useful step?
  options:
    - hi: मन बनने का इंतज़ार करना
      en: Wait for the right mood
    - hi: एक छोटा हिस्सा आज ही करना
      en: Do one small part today
    - hi: पूरा ख़ाली दिन मिलने तक रुकना
      en: Wait for a whole free day
    - hi: पहले नया सामान ख़रीदना
      en: Shop for new stationery
  correctIndex: 1
  explanation:
    hi: शुरू कर देने से काम का डर घटता है। मन अक्सर बाद में बनता है।
    en: Starting shrinks the fear. The mood often comes afterwards.
- key: b11
  topicId: 6
  prompt:
    hi: दोस्त कहते हैं, “एक बार गुटखा चख ले, वरना तू हमारा दोस्त नहीं।” सबसे अच्छा जवाब क्या है?
    en: Friends say, “Try this tobacco once, or you’re not one of us.” What is the best response?
  options:
    - hi: दोस्ती के लिए ज़रा-सा चख लेना
      en: Try a little for friendship’s sake
    - hi: अगली बार चखने का वादा करना
      en: Promise to try it another time
    - hi: लेकर जेब में रख लेना
      en: Take it and keep it in your pocket
    - hi: साफ़ मना करके वहाँ से हट जाना
      en: Say a clear no and walk away
  correctIndex: 3
  explanation:
    hi: तंबाकू की लत लगती है। साफ़ “नहीं” के बाद दबाव की गुंजाइश कम बचती है।
    en: Tobacco is addictive, and a clear no leaves the least room for more pressure.
- key: b12
  topicId: 6
  prompt:
    hi: तुम किताब के लिए पैसे जोड़ रहे हो। खेल में आता है, “ऑफ़र बस पाँच मिनट!” संयम क्या है?
    en: You are saving for a book when a game flashes, “Offer ends in five minutes!” What shows self-control?
  options:
    - hi: ऑफ़र बंद करके अपना लक्ष्य याद करना
      en: Close it and remember your goal
    - hi: छूट है, इसलिए तुरंत ख़रीद लेना
      en: Buy now, since it is a discount
    - hi: सबसे सस्ता पैक ले लेना
      en: Buy only the cheapest pack
    - hi: माता-पिता के कार्ड से ख़रीद लेना
      en: Use a parent’s card instead
  correctIndex: 0
  explanation:
    hi: उलटी गिनती इसीलिए लगाई जाती है कि तुम सोचे बिना ख़र्च करो।
    en: The countdown is there to make you spend without thinking.
- key: b13
  topicId: 7
  prompt:
    hi: पिछले साल की कॉपियों में आधे पन्ने कोरे हैं। प्रकृति के लिए सबसे अच्छा क्या है?
    en: Half the pages in last year’s notebooks are blank. What is best for nature?
  options:
    - hi: उन्हें सीधे रद्दी में बेचना
      en: Sell them straight for scrap
    - hi: उन्हें सूखे कचरे में डालना
      en: Put them in the dry waste bin
    - hi: उनसे अलाव जलाना
      en: Use them to light a bonfire
    - hi: उनसे नई रफ़ कॉपी बनाना
      en: Bind them into a rough book
  correctIndex: 3
  explanation:
    hi: दोबारा इस्तेमाल, रीसाइकल से भी पहले आता है। उसमें नया पानी या बिजली नहीं लगती।
    en: Reusing comes before recycling, because it needs no more water or power.
- key: b14
  topicId: 7
  prompt:
    hi: मोहल्ले में लगाने के लिए कौन-सा पेड़ चुनना सबसे अच्छा है?
    en: Which tree is the best choice for planting in your neighbourhood?
  options:
    - hi: जो सबसे दूर देश से आया हो
      en: One brought from a faraway country
    - hi: जो सबसे ज़्यादा पानी खींचता हो
      en: One that draws the most groundwater
    - hi: जो वहीं की मिट्टी और मौसम का हो
      en: One native to the local soil and climate
    - hi: जो तस्वीरों में सबसे सुंदर दिखे
      en: One that looks the best in photographs
  correctIndex: 2
  explanation:
    hi: देसी पेड़ कम देखभाल में पनपते हैं और वहाँ के पक्षियों और कीटों को आसरा देते हैं।
    en: Native trees need less care and support local birds and insects.
- key: b15
  topicId: 8
  prompt:
    hi: कक्षा की सैर की जगह ऐसी है जहाँ एक सहपाठी की व्हीलचेयर नहीं जा सकती। सबको साथ लेने का तरीका क्या है?
    en: A classmate’s wheelchair cannot enter the place chosen for a class trip. What includes everyone?
  options:
    - hi: उससे राय लेकर सुगम जगह चुनना
      en: Choose an accessible place with her
    - hi: उसे लौटकर तस्वीरें दिखा देना
      en: Show her the photographs afterwards
    - hi: उसे बस में आराम करने देना
      en: Let her rest comfortably in the bus
    - hi: उसके लिए वहाँ से उपहार लाना
      en: Bring her back a present
  correctIndex: 0
  explanation:
    hi: साथ लेने का अर्थ है कि योजना में भी उसकी आवाज़ हो और सैर में भी उसकी जगह।
    en: Inclusion gives her both a say in the plan and a place on the trip.
- key: b16
  topicId: 8
  prompt:
    hi: मॉनिटर के चुनाव में तुम्हारा उम्मीदवार ईमानदारी से हुई गिनती में हार गया। अब ज़िम्मेदार बर्ताव क्या है?
    en: Your candidate loses a fair election for class monitor. What is the responsible thing to do?
  options:
    - hi: नए मॉनिटर की कोई बात न मानना
      en: Ignore whatever the new monitor says
    - hi: नतीजा मानना और सुझाव देते रहना
      en: Accept it and keep offering ideas
    - hi: जीतने तक दोबारा चुनाव माँगना
      en: Demand new votes until you win
    - hi: अपने गुट का अलग मॉनिटर बनाना
      en: Name a separate monitor for your side
  correctIndex: 1
  explanation:
    hi: लोकतंत्र में हारने वाला पक्ष भी सहयोग करता है और अपनी बात कहता रहता है।
    en: In a democracy the losing side still cooperates, and still has a voice.
