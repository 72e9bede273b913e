export {useKeepAwake as useStayAwake} from '@sayem314/react-native-keep-awake';
